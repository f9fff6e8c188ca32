import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCalendarDate, type CalendarDate } from '@/domain/calendar/calendar-date';
import type { Clock } from '@/services/clock/clock';

interface ClockReading {
  now: number;
  today: CalendarDate;
}

/** The time that screens render with. Actions read the clock itself. */
export interface TimeState extends ClockReading {
  refreshTime: () => void;
}

function readClock(clock: Clock): ClockReading {
  const now = clock.getNow();
  return { now, today: getCalendarDate(now) };
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  return createStore<TimeState>((set) => ({
    ...readClock(clock),
    refreshTime: () => set(readClock(clock)),
  }));
}
