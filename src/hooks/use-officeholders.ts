import { useStore } from 'zustand';

import type { Officeholder } from '@/domain/officeholders/officeholder';

import { useAppContext } from './app-context';

/** The officeholders whose term includes today. */
export function useOfficeholders(): Officeholder[] {
  return useStore(useAppContext().stores.resolvedContent, (state) => state.officeholders);
}
