import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { CalendarDate } from '@/domain/calendar/calendar-date';

import type { CardState } from './card-state';

const FINAL_REVIEW_DAY_COUNT = 4;

export interface InterviewCountdown {
  /** 0 on the day of the interview. */
  daysRemaining: number;
  interviewDayStartsAt: number;
  finalReviewStartsAt: number;
}

/** Returns null when `interviewDate` is not set or is in the past. */
export function getInterviewCountdown(
  interviewDate: CalendarDate | null,
  now: number,
): InterviewCountdown | null {
  if (interviewDate === null) {
    return null;
  }
  const interviewDay = parseISO(interviewDate);
  const daysRemaining = differenceInCalendarDays(interviewDay, now);
  if (daysRemaining < 0) {
    return null;
  }
  return {
    daysRemaining,
    interviewDayStartsAt: interviewDay.getTime(),
    finalReviewStartsAt: startOfDay(subDays(interviewDay, FINAL_REVIEW_DAY_COUNT)).getTime(),
  };
}

/** True in the last days for a card that the user would otherwise not see before the interview. */
export function needsFinalReview(
  card: CardState,
  countdown: InterviewCountdown | null,
  now: number,
): boolean {
  return (
    countdown !== null &&
    now >= countdown.finalReviewStartsAt &&
    card.dueAt >= countdown.interviewDayStartsAt &&
    (card.lastReviewedAt ?? 0) < countdown.finalReviewStartsAt
  );
}
