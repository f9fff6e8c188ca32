import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings/settings';

import { readRecord, writeRecord, type StoredRecord } from './persistence/stored-record';
import type { StoreContext } from './store-context';

export const SETTINGS_RECORD: StoredRecord<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
};

export interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export async function loadSettingsStore({
  database,
}: StoreContext): Promise<StoreApi<SettingsState>> {
  const storedSettings = await readRecord(database, SETTINGS_RECORD);

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      writeRecord(database, SETTINGS_RECORD, settings);
      set({ settings });
    },
  }));
}
