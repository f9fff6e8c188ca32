import { millisecondsInHour } from 'date-fns/constants';
import { without } from 'es-toolkit';

import type { CardState, Grade } from './card-state';
import type { Streak } from './streak';

export const INVITATION_REVIEW_COUNT = 20;
const SESSION_TIMEOUT_MS = millisecondsInHour;

/** One grade, with the stored values that Undo restores. */
export interface Review {
  questionId: string;
  grade: Grade;
  reviewedAt: number;
  previousCard: CardState | null;
  previousStreaks: Streak[];
}

/** `idle`: no card is on screen, either between two cards or because the queue is empty. */
type SessionPhase =
  { name: 'idle' | 'invitation' } | { name: 'card'; questionId: string; isRevealed: boolean };

export interface SessionState {
  startedAt: number;
  /** The start, or the latest grade even if it was undone. */
  lastActiveAt: number;
  phase: SessionPhase;
  reviews: (Review & { previousAheadIds: string[] })[];
  /** The question ids that remain in the "Study ahead" batch. */
  aheadIds: string[];
  skippedIds: string[];
  hasSkippedLookup: boolean;
  inviteShown: boolean;
}

export type SessionEvent =
  | { type: 'cardShown'; questionId: string }
  | { type: 'cardRevealed' }
  | { type: 'cardGraded'; review: Review }
  | { type: 'cardSkipped'; questionId: string }
  | { type: 'lookupSkipped' }
  | { type: 'gradeUndone' }
  | { type: 'invitationDismissed' }
  | { type: 'studyAheadStarted'; questionIds: string[] }
  | { type: 'sessionRestarted'; startedAt: number };

const IDLE_PHASE: SessionPhase = { name: 'idle' };

export function createSession(startedAt: number, aheadIds: string[]): SessionState {
  return {
    startedAt,
    lastActiveAt: startedAt,
    phase: IDLE_PHASE,
    reviews: [],
    aheadIds,
    skippedIds: [],
    hasSkippedLookup: false,
    inviteShown: false,
  };
}

/** Study can stay open for days in the background, so a long pause ends the session. */
export function hasSessionTimedOut({ lastActiveAt }: SessionState, now: number): boolean {
  // The absolute value covers a clock that was set back.
  return Math.abs(now - lastActiveAt) > SESSION_TIMEOUT_MS;
}

function addReview(state: SessionState, review: Review): SessionState {
  const reviews = [...state.reviews, { ...review, previousAheadIds: state.aheadIds }];
  const showsInvitation = !state.inviteShown && reviews.length >= INVITATION_REVIEW_COUNT;
  return {
    ...state,
    lastActiveAt: review.reviewedAt,
    phase: showsInvitation ? { name: 'invitation' } : IDLE_PHASE,
    reviews,
    aheadIds: without(state.aheadIds, review.questionId),
    inviteShown: state.inviteShown || showsInvitation,
  };
}

function removeLastReview(state: SessionState): SessionState {
  const review = state.reviews.at(-1);
  if (!review) {
    return state;
  }
  return {
    ...state,
    phase: { name: 'card', questionId: review.questionId, isRevealed: true },
    reviews: state.reviews.slice(0, -1),
    aheadIds: review.previousAheadIds,
  };
}

export function reduceSession(state: SessionState, event: SessionEvent): SessionState {
  switch (event.type) {
    case 'cardShown':
      return { ...state, phase: { name: 'card', questionId: event.questionId, isRevealed: false } };
    case 'cardRevealed':
      return state.phase.name === 'card'
        ? { ...state, phase: { ...state.phase, isRevealed: true } }
        : state;
    case 'cardGraded':
      return addReview(state, event.review);
    case 'gradeUndone':
      return removeLastReview(state);
    case 'cardSkipped':
      return { ...state, phase: IDLE_PHASE, skippedIds: [...state.skippedIds, event.questionId] };
    case 'lookupSkipped':
      return { ...state, phase: IDLE_PHASE, hasSkippedLookup: true };
    case 'invitationDismissed':
      return { ...state, phase: IDLE_PHASE };
    case 'studyAheadStarted':
      return { ...state, aheadIds: event.questionIds };
    case 'sessionRestarted':
      return {
        ...createSession(event.startedAt, state.aheadIds),
        phase: state.phase.name === 'card' ? state.phase : IDLE_PHASE,
      };
  }
}
