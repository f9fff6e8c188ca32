import { without } from 'es-toolkit';

import type { CardState, Grade } from './card-state';
import type { Streak } from './streak';

export const INVITATION_REVIEW_COUNT = 20;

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
  | { type: 'studyAheadStarted'; questionIds: string[] };

const IDLE_PHASE: SessionPhase = { name: 'idle' };

export const INITIAL_SESSION_STATE: SessionState = {
  phase: IDLE_PHASE,
  reviews: [],
  aheadIds: [],
  skippedIds: [],
  hasSkippedLookup: false,
  inviteShown: false,
};

function addReview(state: SessionState, review: Review): SessionState {
  const reviews = [...state.reviews, { ...review, previousAheadIds: state.aheadIds }];
  const showsInvitation = !state.inviteShown && reviews.length >= INVITATION_REVIEW_COUNT;
  return {
    ...state,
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
  }
}
