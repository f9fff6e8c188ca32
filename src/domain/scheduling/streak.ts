import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { sortBy } from 'es-toolkit';
import { z } from 'zod/v4';

import {
  calendarDateSchema,
  getCalendarDate,
  type CalendarDate,
} from '@/domain/calendar/calendar-date';

/** Consecutive days with a grade or an interview answer. Both dates are inclusive. */
export const streakSchema = z.object({
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema,
});
export type Streak = z.infer<typeof streakSchema>;

/** A streak stays current until the end of the day after its last date. */
function findCurrentStreak(streaks: Streak[], today: CalendarDate): Streak | undefined {
  const yesterday = getCalendarDate(subDays(parseISO(today), 1));
  // Practice under a wrong clock can leave a short streak inside a longer one.
  return sortBy(streaks, ['firstDate']).find(
    (streak) => streak.firstDate <= today && streak.lastDate >= yesterday,
  );
}

/**
 * Returns `streaks` itself when `today` is already counted. Ended streaks are kept, so that
 * practice under a wrong clock does not erase the current one.
 */
export function addPracticeDate(streaks: Streak[], today: CalendarDate): Streak[] {
  const currentStreak = findCurrentStreak(streaks, today);
  if (!currentStreak) {
    return [{ firstDate: today, lastDate: today }, ...streaks];
  }
  if (currentStreak.lastDate >= today) {
    return streaks;
  }
  return streaks.map((streak) =>
    streak === currentStreak ? { ...streak, lastDate: today } : streak,
  );
}

export function countStreakDays(streaks: Streak[], today: CalendarDate): number {
  const streak = findCurrentStreak(streaks, today);
  if (!streak) {
    return 0;
  }
  return differenceInCalendarDays(parseISO(streak.lastDate), parseISO(streak.firstDate)) + 1;
}
