import type { CalendarDate } from '@/domain/calendar/calendar-date';

import type { Office } from './office';

/** One holder's time in an office. A missing date leaves that side unbounded. */
export interface Term extends Office {
  name: string;
  termStart?: CalendarDate;
  termEnd?: CalendarDate;
}

/** `termEnd` is exclusive: inauguration day belongs to the successor. */
export function isInOffice({ termStart, termEnd }: Term, date: CalendarDate): boolean {
  const hasStarted = termStart === undefined || termStart <= date;
  const hasEnded = termEnd !== undefined && termEnd <= date;
  return hasStarted && !hasEnded;
}
