import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { TestVersion } from '@/domain/questions/test-version';
import type { SpokenMode } from '@/domain/settings/settings';

import type { InterviewKind } from './interview';
import type { Verdict } from './interview-answer';

export interface Turn {
  question: ResolvedQuestion;
  /** The second asking of a question on which the user took help. */
  isRecall: boolean;
}

export type RoundPhase =
  | { name: 'offeringLookup' }
  /** The officer speaks the question. */
  | { name: 'asking' }
  /** The app speaks the answer, after "Show answer". */
  | { name: 'speakingAnswer' }
  /** The app listens, or waits for a typed answer. */
  | { name: 'answering' }
  | { name: 'noSpeech' }
  /** The recognizer has been stopped and has not yet returned its final transcript. */
  | { name: 'finalizing'; cause: 'speechEnded' | 'noSpeechHeard'; listeningPhaseId: number }
  | { name: 'grading'; transcript: string }
  | { name: 'paused' }
  | { name: 'finished' };

/** Why answers are typed. */
export type TypingReason =
  'userChoice' | 'permissionDenied' | 'dictationDisabled' | 'unavailable' | 'recognizerError';

type HelpLevel = 'none' | 'hint' | 'answer';

export interface RoundOptions {
  kind: InterviewKind;
  testVersion: TestVersion;
  /** `video` becomes `audio` when a clip stalls twice. */
  spokenMode: SpokenMode;
  /** Null while answers are spoken. */
  typingReason: TypingReason | null;
}

export interface RoundState extends RoundOptions {
  phase: RoundPhase;
  turn: Turn;
  /** The number of turns before `turn`. */
  turnIndex: number;
  upcomingTurns: Turn[];
  /** Unused non-dynamic questions, one for each drawn question that can need a replacement. */
  spareQuestions: ResolvedQuestion[];
  /** The verdicts that count towards the score. */
  verdicts: Verdict[];
  hasOfferedLookup: boolean;
  /** Of the current turn. */
  helpLevel: HelpLevel;
  /** Of the current turn. */
  hasRetriedRecognizer: boolean;
  /** Increases with each phase entry, so that re-entering a phase restarts its playback or listening. */
  phaseId: number;
}

export function enterPhase(state: RoundState, phase: RoundPhase): RoundState {
  return { ...state, phase, phaseId: state.phaseId + 1 };
}

/** True in the phases in which the user can answer, replay, ask for help or pause. */
export function isAwaitingAnswer({ phase }: RoundState): boolean {
  return ['asking', 'speakingAnswer', 'answering', 'noSpeech'].includes(phase.name);
}

export function isListening({ phase, typingReason }: RoundState): boolean {
  return phase.name === 'answering' && typingReason === null;
}

export function allowsHelp({ kind, turn }: RoundState): boolean {
  return kind === 'quick' && !turn.isRecall;
}

/** An answer given with help is practice: the later recall counts in its place. */
export function isScoredTurn({ helpLevel }: RoundState): boolean {
  return helpLevel === 'none';
}
