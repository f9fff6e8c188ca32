import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { CalendarDate } from '@/domain/calendar/calendar-date';
import { getLocalDay, isWithinDay } from '@/domain/calendar/local-day';

import { isCardDue } from './card-due';
import { createCardState, isLearningCard, type CardState, type Grade } from './card-state';
import type { DeckEntry } from './deck';
import { getInterviewCountdown, needsFinalReview } from './interview-countdown';
import { scheduleCard } from './schedule-card';

/** True for a review card that was already graded today, or is due after tomorrow. */
export function isExtraPractice(card: CardState, now: number): boolean {
  const today = getLocalDay(now);
  if (isLearningCard(card) || isCardDue(card, today)) {
    return false;
  }
  return isWithinDay(card.lastReviewedAt, today) || differenceInCalendarDays(card.dueAt, now) > 1;
}

/** Only Again reschedules an extra practice card, so that cramming cannot inflate its interval. */
export function reschedulesCard(card: CardState, grade: Grade, now: number): boolean {
  return grade === 'again' || !isExtraPractice(card, now);
}

/** Applies a grade given in Study: `scheduleCard`, plus the fields that the queue depends on. */
export function reviewCard(
  entry: DeckEntry,
  grade: Grade,
  interviewDate: CalendarDate | null,
  now: number,
): CardState {
  const card = entry.card ?? createCardState(entry.question.id, now);
  const nextCard = reschedulesCard(card, grade, now)
    ? scheduleCard(card, grade, now)
    : { ...card, reps: card.reps + 1, lastGrade: grade, lastReviewedAt: now };

  if (entry.card === null) {
    nextCard.introducedAt = now;
  } else if (needsFinalReview(card, getInterviewCountdown(interviewDate, now), now)) {
    nextCard.finalReviewAt = now;
  }
  if (grade === 'good' || grade === 'easy') {
    nextCard.lastRecalledAt = now;
  }
  if (entry.question.dynamicKind !== 'none') {
    nextCard.studiedAnswers = entry.question.answers;
  }
  return nextCard;
}

/** Applies Again for an answer missed in an interview, and makes the card due at once. */
export function scheduleMissedCard(card: CardState, now: number): CardState {
  return { ...scheduleCard(card, 'again', now), dueAt: now };
}
