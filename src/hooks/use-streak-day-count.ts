import { countStreakDays } from '@/domain/scheduling/streak';

import { useStudyStore, useTimeStore } from './app-context';

export function useStreakDayCount(): number {
  const streaks = useStudyStore((state) => state.streaks);
  const today = useTimeStore((state) => state.today);
  return countStreakDays(streaks, today);
}
