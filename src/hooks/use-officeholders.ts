import { useMemo } from 'react';

import { selectCurrentOfficeholders, type Officeholder } from '@/domain/officeholders/officeholder';

import { useContentStore, useTimeStore } from './app-context';

/** The officeholders whose term includes today. */
export function useOfficeholders(): Officeholder[] {
  const feed = useContentStore((state) => state.feed);
  const today = useTimeStore((state) => state.today);
  return useMemo(() => selectCurrentOfficeholders(feed, today), [feed, today]);
}
