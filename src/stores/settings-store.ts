import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings/settings';

import { readRecord, type StoredRecord } from './persistence/stored-record';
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
  services,
  writer,
}: StoreContext): Promise<StoreApi<SettingsState>> {
  const storedSettings = await readRecord(services.storage, SETTINGS_RECORD);

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      writer.writeRecord(SETTINGS_RECORD, settings);
      set({ settings });
    },
  }));
}
