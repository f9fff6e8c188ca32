import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDay } from '@/domain/calendar/local-day';

import { isLearningCard, type CardState } from './card-state';

/** A learning card is due at its time; a review card is due for the whole local day of `dueAt`. */
export function isCardDue(card: CardState, today: LocalDay): boolean {
  // After the clock is set back, `dueAt` is too late by the same amount, which would hide the card.
  const isReviewedInFuture = (card.lastReviewedAt ?? 0) > today.now + millisecondsInDay;
  if (isReviewedInFuture) {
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
