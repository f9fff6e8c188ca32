import { gradeAnswer } from '@/domain/grading/grade-answer';
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/grading/transcript-limit';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

import type { Verdict } from './interview-answer';
import { isRepeatRequest } from './repeat-request';
import {
  allowsHelp,
  enterPhase,
  isAwaitingAnswer,
  isListening,
  type RoundPhase,
  type RoundState,
  type TypingReason,
} from './round-state';
import { completeTurn, refreshQuestions, startTurn } from './round-turns';

/** An event that can start a turn carries `questions`, the bank with the current answers. */
export type RoundEvent =
  | { type: 'lookupClosed' | 'resumed'; questions: ResolvedQuestion[] }
  | { type: 'playbackEnded' }
  | { type: 'videoFailed' }
  | { type: 'replayRequested' }
  | { type: 'hintRequested' }
  | { type: 'answerRequested' }
  | { type: 'typingRequested'; reason: TypingReason }
  | { type: 'speechRequested' }
  | { type: 'noSpeechHeard' }
  | { type: 'recognizerFailed'; hasHeardWords: boolean }
  | { type: 'speechEnded' }
  | { type: 'transcriptFinalized'; transcript: string }
  /** An empty `transcript` is "I don't know". */
  | { type: 'answerSubmitted'; transcript: string }
  | { type: 'answerGraded'; verdict: Verdict; questions: ResolvedQuestion[] }
  | { type: 'paused' };

/** Ignoring an event outside its phase is what makes late and repeated events harmless. */
function acceptsEvent(state: RoundState, event: RoundEvent): boolean {
  const phaseName = state.phase.name;
  switch (event.type) {
    case 'lookupClosed':
      return phaseName === 'offeringLookup';
    case 'resumed':
      return phaseName === 'paused';
    case 'videoFailed':
      return phaseName === 'asking' && state.spokenMode === 'video';
    case 'playbackEnded':
      return phaseName === 'asking' || phaseName === 'speakingAnswer';
    case 'noSpeechHeard':
    case 'recognizerFailed':
    case 'speechEnded':
      return isListening(state);
    case 'transcriptFinalized':
      return phaseName === 'finalizing';
    case 'answerGraded':
      return phaseName === 'grading';
    case 'hintRequested':
      return isAwaitingAnswer(state) && allowsHelp(state) && state.helpLevel === 'none';
    case 'answerRequested':
      return isAwaitingAnswer(state) && allowsHelp(state);
    case 'speechRequested':
    case 'typingRequested':
      return phaseName !== 'finished';
    case 'replayRequested':
    case 'answerSubmitted':
    case 'paused':
      return isAwaitingAnswer(state);
  }
}

/** Discards the words heard so far. Playback and grading continue, and a pause stays. */
function restartAnswer(state: RoundState): RoundState {
  const hasStarted = ['answering', 'noSpeech', 'finalizing'].includes(state.phase.name);
  return hasStarted ? enterPhase(state, { name: 'answering' }) : state;
}

function recoverFromRecognizerError(state: RoundState, hasHeardWords: boolean): RoundState {
  if (state.hasRetriedRecognizer) {
    return restartAnswer({ ...state, typingReason: 'recognizerError' });
  }
  // A silent retry in the middle of an answer would hear, and grade, only its second half.
  const phase: RoundPhase = { name: hasHeardWords ? 'asking' : 'answering' };
  return enterPhase({ ...state, hasRetriedRecognizer: true }, phase);
}

function submitAnswer(state: RoundState, transcript: string): RoundState {
  return enterPhase(
    state,
    isRepeatRequest(transcript) ? { name: 'asking' } : { name: 'grading', transcript },
  );
}

function submitSpeech(state: RoundState, transcript: string): RoundState {
  const { phase, turn } = state;
  // A short answer such as "six" can arrive only with the final transcript. Any other late words
  // may be an answer that the timeout cut off, so they are not graded.
  const hasAnswer =
    phase.name === 'finalizing' && phase.cause === 'noSpeechHeard'
      ? gradeAnswer(turn.question, transcript).verdict === 'correct'
      : transcript !== '';
  return hasAnswer ? submitAnswer(state, transcript) : enterPhase(state, { name: 'noSpeech' });
}

/** The state machine of both quick practice and the full interview. */
export function reduceRound(state: RoundState, event: RoundEvent): RoundState {
  if (!acceptsEvent(state, event)) {
    return state;
  }
  switch (event.type) {
    case 'lookupClosed':
    case 'resumed':
      return startTurn(refreshQuestions(state, event.questions));
    case 'playbackEnded':
      return enterPhase(state, { name: 'answering' });
    case 'videoFailed':
      return enterPhase({ ...state, spokenMode: 'audio' }, { name: 'asking' });
    case 'replayRequested':
      return enterPhase(state, { name: 'asking' });
    case 'hintRequested':
      return restartAnswer({ ...state, helpLevel: 'hint' });
    case 'answerRequested':
      return enterPhase({ ...state, helpLevel: 'answer' }, { name: 'speakingAnswer' });
    case 'typingRequested':
      return restartAnswer({ ...state, typingReason: event.reason });
    case 'speechRequested':
      return restartAnswer({ ...state, typingReason: null });
    case 'recognizerFailed':
      return recoverFromRecognizerError(state, event.hasHeardWords);
    case 'noSpeechHeard':
    case 'speechEnded':
      return enterPhase(state, {
        name: 'finalizing',
        cause: event.type,
        listeningPhaseId: state.phaseId,
      });
    case 'transcriptFinalized':
      return submitSpeech(state, event.transcript.trim().slice(0, MAX_TRANSCRIPT_LENGTH));
    case 'answerSubmitted':
      return submitAnswer(state, event.transcript.trim());
    case 'answerGraded':
      return completeTurn(refreshQuestions(state, event.questions), event.verdict);
    case 'paused':
      return enterPhase(state, { name: 'paused' });
  }
}
