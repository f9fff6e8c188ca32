import { mapValues } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectCurrentOfficeholders, type Officeholder } from '@/domain/officeholders/officeholder';
import { resolveQuestion } from '@/domain/officeholders/resolve-question';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { TestVersion } from '@/domain/questions/test-version';

import type { ContentState } from './content-store';
import type { LocationState } from '../location-store';
import type { TimeState } from '../time-store';

/** The content for today's date and the saved location. It is derived once, for all screens. */
export interface ResolvedContentState {
  officeholders: Officeholder[];
  questions: Record<TestVersion, ResolvedQuestion[]>;
}

export function createResolvedContentStore(
  contentStore: StoreApi<ContentState>,
  locationStore: StoreApi<LocationState>,
  timeStore: StoreApi<TimeState>,
): StoreApi<ResolvedContentState> {
  function resolveContent(): ResolvedContentState {
    const { banks, feed } = contentStore.getState();
    const { location } = locationStore.getState();
    const officeholders = selectCurrentOfficeholders(feed, timeStore.getState().today);
    const questions = mapValues(banks, (bank) =>
      bank.map((question) => resolveQuestion(question, location, officeholders)),
    );
    return { officeholders, questions };
  }

  const store = createStore(resolveContent);
  const updateStore = (): void => store.setState(resolveContent());
  contentStore.subscribe(updateStore);
  locationStore.subscribe(updateStore);
  timeStore.subscribe((state, previousState) => {
    if (state.today !== previousState.today) {
      updateStore();
    }
  });
  return store;
}
