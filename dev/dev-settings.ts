import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { BILLING_SCENARIOS } from './fakes/fake-billing';
import { LOOKUP_SCENARIOS } from './fakes/fake-district-lookup';

/** `real` uses the device adapter wherever it can run. */
export const SCENARIO_OPTIONS = {
  speech: ['real', 'available', 'permissionDenied', 'languageMissing', 'unsupported'],
  billing: ['real', ...BILLING_SCENARIOS],
  lookup: ['real', ...LOOKUP_SCENARIOS],
  network: ['real', 'offline'],
  video: ['real', 'stall', 'crash'],
  storage: ['real', 'full', 'unreadable'],
} as const;

export type Scenarios = {
  [Name in keyof typeof SCENARIO_OPTIONS]: (typeof SCENARIO_OPTIONS)[Name][number];
};

interface DevSettings extends Scenarios {
  clockOffsetMs: number;
}

export const devSettingsStore = createStore<DevSettings>()(
  persist(
    (): DevSettings => ({
      speech: 'real',
      billing: 'real',
      lookup: 'real',
      network: 'real',
      video: 'real',
      storage: 'real',
      clockOffsetMs: 0,
    }),
    { name: 'dev-settings', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
