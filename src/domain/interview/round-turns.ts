import { sortBy } from 'es-toolkit';

import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

import { getMaxQuestionCount, getOutcome } from './interview';
import type { Verdict } from './interview-answer';
import {
  enterPhase,
  isScoredTurn,
  type RoundOptions,
  type RoundState,
  type Turn,
} from './round-state';

function shuffleQuestions(questions: ResolvedQuestion[], random: () => number): ResolvedQuestion[] {
  const rankedQuestions = questions.map((question) => ({ question, rank: random() }));
  return sortBy(rankedQuestions, ['rank']).map(({ question }) => question);
}

/** Asks the current question. Without a known answer, it offers the lookup once or swaps it. */
export function startTurn(state: RoundState): RoundState {
  const { answerStatus, id } = state.turn.question;
  if (answerStatus === 'known') {
    return enterPhase(state, { name: 'asking' });
  }
  if (answerStatus === 'needsLocation' && !state.hasOfferedLookup) {
    return enterPhase({ ...state, hasOfferedLookup: true }, { name: 'offeringLookup' });
  }
  const [question, ...spareQuestions] = state.spareQuestions;
  if (!question) {
    throw new Error(`spareQuestions has no replacement for question ${id}`);
  }
  const turn = { question, isRecall: false };
  return enterPhase({ ...state, turn, spareQuestions, helpLevel: 'none' }, { name: 'asking' });
}

export function createRound(
  { kind, testVersion, spokenMode, typingReason }: RoundOptions,
  questions: ResolvedQuestion[],
  random: () => number,
): RoundState {
  const shuffledQuestions = shuffleQuestions(questions, random);
  const questionCount = getMaxQuestionCount(kind, testVersion);
  const drawnQuestions = shuffledQuestions.slice(0, questionCount);
  const dynamicCount = drawnQuestions.filter((question) => question.dynamicKind !== 'none').length;
  const [turn, ...upcomingTurns] = drawnQuestions.map((question) => ({
    question,
    isRecall: false,
  }));
  if (!turn) {
    throw new Error(`questions is empty for testVersion ${testVersion}`);
  }
  return startTurn({
    kind,
    testVersion,
    phase: { name: 'asking' },
    phaseId: 0,
    turn,
    turnIndex: 0,
    upcomingTurns,
    spareQuestions: shuffledQuestions
      .slice(questionCount)
      .filter((question) => question.dynamicKind === 'none')
      .slice(0, dynamicCount),
    verdicts: [],
    hasOfferedLookup: false,
    spokenMode,
    typingReason,
    helpLevel: 'none',
    hasRetriedRecognizer: false,
  });
}

/** Replaces each drawn question by its entry in `questions`, which has the current answers. */
export function refreshQuestions(state: RoundState, questions: ResolvedQuestion[]): RoundState {
  function refreshTurn(turn: Turn): Turn {
    const question = questions.find(({ id }) => id === turn.question.id) ?? turn.question;
    return { ...turn, question };
  }
  return {
    ...state,
    turn: refreshTurn(state.turn),
    upcomingTurns: state.upcomingTurns.map(refreshTurn),
  };
}

export function completeTurn(state: RoundState, verdict: Verdict): RoundState {
  const isScored = isScoredTurn(state);
  const verdicts = isScored ? [...state.verdicts, verdict] : state.verdicts;
  const recallTurns = isScored ? [] : [{ ...state.turn, isRecall: true }];
  const [turn, ...upcomingTurns] = [...state.upcomingTurns, ...recallTurns];
  if (!turn || getOutcome(state, verdicts) !== null) {
    return enterPhase({ ...state, verdicts }, { name: 'finished' });
  }
  return startTurn({
    ...state,
    turn,
    turnIndex: state.turnIndex + 1,
    upcomingTurns,
    verdicts,
    // A recognizer error is often transient, so each question tries speech again.
    typingReason: state.typingReason === 'recognizerError' ? null : state.typingReason,
    helpLevel: 'none',
    hasRetriedRecognizer: false,
  });
}
