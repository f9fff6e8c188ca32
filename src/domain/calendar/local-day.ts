import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** An instant with the bounds of its local day, so that loops over cards compare numbers only. */
export interface LocalDay {
  now: number;
  startsAt: number;
  /** Exclusive: the start of the next day. */
  endsAt: number;
}

export function getLocalDay(now: number): LocalDay {
  const startsAt = startOfDay(now).getTime();
  // A day starts at 01:00 where daylight saving skips midnight.
  return { now, startsAt, endsAt: startOfDay(addDays(startsAt, 1)).getTime() };
}

export function isWithinDay(timestamp: number | null | undefined, day: LocalDay): boolean {
  return typeof timestamp === 'number' && timestamp >= day.startsAt && timestamp < day.endsAt;
}
