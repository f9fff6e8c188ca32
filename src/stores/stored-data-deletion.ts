import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { CONTENT_KEY_PREFIX } from './content/content-cache';
import { ENTITLEMENT_RECORD } from './entitlement-store';
import { FORMAT_VERSION_RECORD } from './persistence/format-version';
import { readRecord, type StoredRecord } from './persistence/stored-record';
import { SETTINGS_RECORD, type SettingsState } from './settings-store';
import type { StoreContext } from './store-context';

/** Present from the first step of a deletion to its last, so that launch can finish one. */
const DELETION_MARKER_RECORD: StoredRecord<boolean> = {
  key: 'deletion-in-progress',
  schema: z.boolean(),
  defaultValue: false,
};

const RETAINED_KEYS = [
  FORMAT_VERSION_RECORD,
  ENTITLEMENT_RECORD,
  SETTINGS_RECORD,
  DELETION_MARKER_RECORD,
].map((record) => record.key);

function isDeletedKey(key: string): boolean {
  return !RETAINED_KEYS.includes(key) && !key.startsWith(CONTENT_KEY_PREFIX);
}

export function isDeletionInProgress({ services }: StoreContext): Promise<boolean> {
  return readRecord(services.storage, DELETION_MARKER_RECORD);
}

/** Removes the user's data from storage. Rejects when a key cannot be removed. */
export async function deleteStoredData(
  { services: { storage }, writer }: StoreContext,
  settingsStore: StoreApi<SettingsState>,
): Promise<void> {
  writer.writeRecord(DELETION_MARKER_RECORD, true);
  settingsStore.getState().updateSettings({ interviewDate: null });
  // A failed write does not stop the deletion: on a full disk, deleting is what frees space.
  await writer.flushWrites();
  try {
    await writer.discardWrites((key) => isDeletedKey(key) || key === DELETION_MARKER_RECORD.key);
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter(isDeletedKey));
  } finally {
    // A marker left behind would delete, at the next launch, whatever the user does from now on.
    await storage.multiRemove([DELETION_MARKER_RECORD.key]);
  }
}
