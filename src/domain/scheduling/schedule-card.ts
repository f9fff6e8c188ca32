import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { clamp, round } from 'es-toolkit';

import { isLearningCard, MAX_EASE, MIN_EASE, type CardState, type Grade } from './card-state';

const MAX_INTERVAL_DAYS = 3650;
const AGAIN_INTERVAL_DAYS = 10 / minutesInDay;
const FIRST_GOOD_INTERVAL_DAYS = 1;
const FIRST_EASY_INTERVAL_DAYS = 4;
const HARD_MULTIPLIER = 1.2;
const EASY_MULTIPLIER = 1.3;
const EASE_CHANGES: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

function getNextIntervalDays(card: CardState, grade: Grade): number {
  const { intervalDays, ease } = card;
  switch (grade) {
    case 'again':
      return AGAIN_INTERVAL_DAYS;
    case 'hard':
      return Math.max(intervalDays, AGAIN_INTERVAL_DAYS) * HARD_MULTIPLIER;
    case 'good':
      return isLearningCard(card) ? FIRST_GOOD_INTERVAL_DAYS : intervalDays * ease;
    case 'easy':
      return isLearningCard(card)
        ? FIRST_EASY_INTERVAL_DAYS
        : intervalDays * ease * EASY_MULTIPLIER;
  }
}

/** Rounding removes floating-point error, so that equal eases compare as equal. */
function getNextEase(card: CardState, grade: Grade): number {
  return clamp(round(card.ease + EASE_CHANGES[grade], 2), MIN_EASE, MAX_EASE);
}

/** Whole days follow the local calendar, where a day can have 23 or 25 hours. */
function addInterval(now: number, intervalDays: number): number {
  const wholeDays = Math.floor(intervalDays);
  const fractionMs = Math.round((intervalDays - wholeDays) * millisecondsInDay);
  return addDays(now, wholeDays).getTime() + fractionMs;
}

export function scheduleCard(card: CardState, grade: Grade, now: number): CardState {
  const intervalDays = Math.min(getNextIntervalDays(card, grade), MAX_INTERVAL_DAYS);
  return {
    ...card,
    ease: getNextEase(card, grade),
    intervalDays,
    dueAt: addInterval(now, intervalDays),
    reps: card.reps + 1,
    lapses: grade === 'again' ? card.lapses + 1 : card.lapses,
    lastGrade: grade,
    lastReviewedAt: now,
  };
}
