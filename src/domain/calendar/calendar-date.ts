import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod/v4';

/** A local calendar date, `YYYY-MM-DD`. Such strings sort in date order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** Epoch milliseconds, within the range of `Date`. */
export const timestampSchema = z.number().min(0).max(8.64e15);

export function getCalendarDate(timestamp: number | Date): CalendarDate {
  return formatISO(timestamp, { representation: 'date' });
}
