import { minutesInDay, minutesInHour, monthsInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { round } from 'es-toolkit';

import type { CalendarDate } from '@/domain/calendar/calendar-date';

const HOURS_IN_DAY = 24;
const DAYS_IN_MONTH = 30;
const DAYS_IN_YEAR = 365;

/** "1 card", "2 cards". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatAmount(amount: number, unit: string): string {
  return formatCount(round(amount, amount < 10 ? 1 : 0), unit);
}

/** "10 min", "2.5 days", "2 months". */
export function formatInterval(intervalDays: number): string {
  const minutes = Math.round(intervalDays * minutesInDay);
  if (minutes < minutesInHour) {
    return `${minutes} min`;
  }
  const hours = Math.round(minutes / minutesInHour);
  if (hours < HOURS_IN_DAY) {
    return formatCount(hours, 'hour');
  }
  if (Math.round(intervalDays) < DAYS_IN_MONTH) {
    return formatAmount(intervalDays, 'day');
  }
  const months = intervalDays / DAYS_IN_MONTH;
  if (Math.round(months) < monthsInYear) {
    return formatAmount(months, 'month');
  }
  return formatAmount(intervalDays / DAYS_IN_YEAR, 'year');
}

/** "February 2, 2027". */
export function formatLongDate(date: CalendarDate): string {
  return format(parseISO(date), 'MMMM d, yyyy');
}

/** "Jan 9", with the year when it differs from the year of `today`. */
export function formatShortDate(timestamp: number, today: CalendarDate): string {
  return format(timestamp, isSameYear(timestamp, parseISO(today)) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday" or a short date. */
export function formatPastDate(timestamp: number, today: CalendarDate): string {
  const daysAgo = differenceInCalendarDays(parseISO(today), timestamp);
  return ['Today', 'Yesterday'][daysAgo] ?? formatShortDate(timestamp, today);
}

/** "today", "tomorrow" or "in 3 days". */
export function formatDaysAhead(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** "in 7 min", rounded up so that it never shows 0. */
export function formatTimeUntil(timestamp: number, now: number): string {
  const minutes = differenceInMinutes(timestamp, now, { roundingMethod: 'ceil' });
  return `in ${formatInterval(minutes / minutesInDay)}`;
}
