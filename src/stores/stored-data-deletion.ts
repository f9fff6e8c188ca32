import { CONTENT_KEY_PREFIX } from './content/content-cache';
import { ENTITLEMENT_RECORD } from './entitlement-store';
import { FORMAT_VERSION_RECORD } from './persistence/format-version';
import { SETTINGS_RECORD } from './settings-store';
import type { StoreContext } from './store-context';

const RETAINED_KEYS = [FORMAT_VERSION_RECORD.key, ENTITLEMENT_RECORD.key, SETTINGS_RECORD.key];

function isDeletedKey(key: string): boolean {
  return !RETAINED_KEYS.includes(key) && !key.startsWith(CONTENT_KEY_PREFIX);
}

/**
 * Removes the user's data from storage. `resetStores` runs in the same batch, so that no store can
 * write its old state back. Rejects when the keys cannot be listed or removed.
 */
export async function deleteStoredData(
  { services: { storage }, database }: StoreContext,
  resetStores: () => void,
): Promise<void> {
  for (const key of (await database.listKeys()).filter(isDeletedKey)) {
    database.setItem(key, null);
  }
  resetStores();
  const isStored = await database.flushWrites();
  if (!isStored) {
    // A full disk has no room for the journal, and removing the keys is what frees space.
    await storage.multiRemove((await storage.getAllKeys()).filter(isDeletedKey));
    await database.flushWrites();
  }
}
