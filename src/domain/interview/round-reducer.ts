import { MAX_TRANSCRIPT_LENGTH } from '@/domain/grading/transcript-limit';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

import type { Verdict } from './interview-answer';
import { isRepeatRequest } from './repeat-request';
import {
  allowsHelp,
  enterPhase,
  isAwaitingAnswer,
  isListening,
  type RoundState,
  type TypingReason,
} from './round-state';
import { completeTurn, refreshQuestions, startTurn } from './round-turns';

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
  | { type: 'recognizerFailed' }
  | { type: 'speechEnded' }
  | { type: 'transcriptFinalized'; transcript: string }
  /** An empty `transcript` is "I don't know". */
  | { type: 'answerSubmitted'; transcript: string }
  | { type: 'answerGraded'; verdict: Verdict }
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
    case 'answerRequested':
      return isAwaitingAnswer(state) && allowsHelp(state);
    case 'speechRequested':
      return isAwaitingAnswer(state) || phaseName === 'paused';
    case 'typingRequested':
    case 'replayRequested':
    case 'answerSubmitted':
    case 'paused':
      return isAwaitingAnswer(state);
  }
}

/** Discards the words heard so far. Playback in progress continues, and a pause stays. */
function restartAnswer(state: RoundState): RoundState {
  const hasStarted = state.phase.name === 'answering' || state.phase.name === 'noSpeech';
  return hasStarted ? enterPhase(state, { name: 'answering' }) : state;
}

function submitSpeech(state: RoundState, transcript: string): RoundState {
  if (transcript === '') {
    return enterPhase(state, { name: 'noSpeech' });
  }
  return enterPhase(
    state,
    isRepeatRequest(transcript) ? { name: 'asking' } : { name: 'grading', transcript },
  );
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
    case 'noSpeechHeard':
      return enterPhase(state, { name: 'noSpeech' });
    case 'recognizerFailed':
      return state.hasRetriedRecognizer
        ? restartAnswer({ ...state, typingReason: 'recognizerError' })
        : restartAnswer({ ...state, hasRetriedRecognizer: true });
    case 'speechEnded':
      return enterPhase(state, { name: 'finalizing' });
    case 'transcriptFinalized':
      return submitSpeech(state, event.transcript.trim().slice(0, MAX_TRANSCRIPT_LENGTH));
    case 'answerSubmitted':
      return enterPhase(state, { name: 'grading', transcript: event.transcript.trim() });
    case 'answerGraded':
      return completeTurn(state, event.verdict);
    case 'paused':
      return enterPhase(state, { name: 'paused' });
  }
}
