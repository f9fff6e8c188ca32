import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { LocalDay } from '@/domain/calendar/local-day';

import { isLearningCard, type CardState } from './card-state';

const LEARNING_CLOCK_TOLERANCE_MS = 10 * millisecondsInMinute;
const REVIEW_CLOCK_TOLERANCE_MS = millisecondsInDay;

/** After the clock is set back, `dueAt` is too late by the same amount, which would hide the card. */
function isReviewedInFuture(card: CardState, now: number): boolean {
  const toleranceMs = isLearningCard(card)
    ? LEARNING_CLOCK_TOLERANCE_MS
    : REVIEW_CLOCK_TOLERANCE_MS;
  return (card.lastReviewedAt ?? 0) > now + toleranceMs;
}

/** A learning card is due at its time; a review card is due for the whole local day of `dueAt`. */
export function isCardDue(card: CardState, today: LocalDay): boolean {
  if (isReviewedInFuture(card, today.now)) {
    return true;
  }
  return isLearningCard(card) ? card.dueAt <= today.now : card.dueAt < today.endsAt;
}

/** The due times of the learning cards that are not due yet, earliest first. */
export function getPendingDueTimes(cards: CardState[], today: LocalDay): number[] {
  return cards
    .filter((card) => isLearningCard(card) && !isCardDue(card, today))
    .map((card) => card.dueAt)
    .sort((first, second) => first - second);
}
