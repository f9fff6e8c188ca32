import { attempt } from 'es-toolkit';
import { z } from 'zod/v4';

import type { KeyValueStorage, StorageEntry } from '@/services/storage/key-value-storage';

import { createQuarantineKey } from './quarantine';

export const JOURNAL_KEY = 'journal';

const changeSchema = z.tuple([z.string(), z.string().nullable()]);
/** A key and its new JSON. Null removes the key. */
type Change = z.infer<typeof changeSchema>;

/** The changes of a commit that was interrupted. They may be partly applied. */
export async function readJournal(storage: KeyValueStorage): Promise<Change[]> {
  const json = await storage.getItem(JOURNAL_KEY);
  if (json === null) {
    return [];
  }
  const [, changes] = attempt(() => changeSchema.array().parse(JSON.parse(json)));
  return changes ?? [[createQuarantineKey(JOURNAL_KEY), json]];
}

/**
 * Stores `changes` atomically. On iOS, `multiSet` is neither transactional nor ordered, but it does
 * write each value atomically, so the changes are first stored as one value: a write-ahead log.
 */
export async function commitChanges(storage: KeyValueStorage, changes: Change[]): Promise<void> {
  const entries = changes.filter((change): change is StorageEntry => change[1] !== null);
  const removedKeys = changes.filter(([, json]) => json === null).map(([key]) => key);

  await storage.multiSet([[JOURNAL_KEY, JSON.stringify(changes)]]);
  if (entries.length > 0) {
    await storage.multiSet(entries);
  }
  if (removedKeys.length > 0) {
    await storage.multiRemove(removedKeys);
  }
  await storage.multiRemove([JOURNAL_KEY]);
}
