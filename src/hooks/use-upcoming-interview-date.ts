import type { CalendarDate } from '@/domain/calendar/calendar-date';

import { useSettingsStore, useTimeStore } from './app-context';

/** The saved interview date, or null once it has passed. */
export function useUpcomingInterviewDate(): CalendarDate | null {
  const interviewDate = useSettingsStore((state) => state.settings.interviewDate);
  const today = useTimeStore((state) => state.today);
  return interviewDate !== null && interviewDate >= today ? interviewDate : null;
}
