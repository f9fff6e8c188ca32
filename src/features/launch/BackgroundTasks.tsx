import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { getLocalDay } from '@/domain/calendar/local-day';
import { getPendingDueTimes } from '@/domain/scheduling/card-due';
import { useAppContext, useContentStore, useEntitlementStore } from '@/hooks/app-context';
import { useIsForeground } from '@/hooks/use-is-foreground';

/** Refreshes the time on foreground, each minute (midnight included) and when a learning card is due. */
function useTimeRefresh(isForeground: boolean): void {
  const { stores } = useAppContext();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndSchedule(): void {
      stores.time.getState().refreshTime();
      const { now } = stores.time.getState();
      const cards = Object.values(stores.study.getState().cards);
      const [nextDueAt = Infinity] = getPendingDueTimes(cards, getLocalDay(now));
      const nextMinuteDelayMs = millisecondsInMinute - (now % millisecondsInMinute);
      timer = setTimeout(refreshAndSchedule, Math.min(nextMinuteDelayMs, nextDueAt - now));
    }

    if (isForeground) {
      refreshAndSchedule();
    }
    return () => clearTimeout(timer);
  }, [isForeground, stores]);
}

function useContentRefresh(isForeground: boolean): void {
  const refreshContent = useContentStore((state) => state.refreshContent);

  useEffect(() => {
    if (isForeground) {
      void refreshContent();
    }
  }, [isForeground, refreshContent]);
}

function useOwnershipRefresh(isForeground: boolean): void {
  const { billing } = useAppContext().services;
  const applyOwnership = useEntitlementStore((state) => state.applyOwnership);

  useEffect(
    () => billing.addOwnershipListener((ownership) => void applyOwnership(ownership)),
    [billing, applyOwnership],
  );

  useEffect(() => {
    if (isForeground) {
      void billing.getOwnership().then((ownership) => ownership && applyOwnership(ownership));
    }
  }, [isForeground, billing, applyOwnership]);
}

/** Keeps the time, the content and the purchase current while the app is open. */
export function BackgroundTasks(): null {
  const isForeground = useIsForeground();
  useTimeRefresh(isForeground);
  useContentRefresh(isForeground);
  useOwnershipRefresh(isForeground);
  return null;
}
