import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { AudioSessionController } from '@/services/audio/audio-session-controller';
import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';

export interface AppContextValue {
  services: Services;
  stores: Stores;
  audioSession: AudioSessionController;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('useAppContext was called outside an AppContext provider');
  }
  return value;
}

type StoreHook<State> = <Slice>(selector: (state: State) => Slice) => Slice;

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedStore(selector) {
    return useStore(selectStore(useAppContext().stores), selector);
  };
}

export const useContentStore = createStoreHook((stores) => stores.content);
export const useDiagnosticsStore = createStoreHook((stores) => stores.diagnostics);
export const useDownloadStore = createStoreHook((stores) => stores.download);
export const useEntitlementStore = createStoreHook((stores) => stores.entitlement);
export const useInterviewStore = createStoreHook((stores) => stores.interview);
export const useLocationStore = createStoreHook((stores) => stores.location);
export const useModeSheetStore = createStoreHook((stores) => stores.modeSheet);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useStudyStore = createStoreHook((stores) => stores.study);
export const useTimeStore = createStoreHook((stores) => stores.time);
export const useWriteStatusStore = createStoreHook((stores) => stores.writeStatus);
