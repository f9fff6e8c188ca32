import { union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import { commitChanges, JOURNAL_KEY, readJournal } from './journal';

export const WRITE_RETRY_DELAY_MS = 3000;

export interface WriteStatus {
  /** True from a failed write until every pending change is stored. */
  hasFailed: boolean;
}

/** The user's data in storage. Reads include the changes that are not stored yet. */
export interface Database {
  status: StoreApi<WriteStatus>;
  getItem: (key: string) => Promise<string | null>;
  listKeys: () => Promise<string[]>;
  /**
   * A null `json` removes `key`. The changes of one synchronous run are stored together or not at
   * all, and a failed write is retried.
   */
  setItem: (key: string, json: string | null) => void;
  /** Until this call `setItem` only buffers, so that a launch that fails leaves storage as it was. */
  enableWrites: () => void;
  /** Attempts the pending changes now. Resolves to whether all of them were stored. */
  flushWrites: () => Promise<boolean>;
}

/** Rejects when storage cannot be read. */
export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  const status = createStore<WriteStatus>(() => ({ hasFailed: false }));
  const pendingChanges = new Map(await readJournal(storage));
  let isWritable = false;
  let isBatchQueued = false;
  let lastBatch = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch(): Promise<boolean> {
    isBatchQueued = false;
    clearTimeout(retryTimer);
    const batch = [...pendingChanges];
    try {
      if (batch.length > 0) {
        await commitChanges(storage, batch);
      }
    } catch {
      status.setState({ hasFailed: true });
      retryTimer = setTimeout(() => void flushWrites(), WRITE_RETRY_DELAY_MS);
      return false;
    }
    for (const [key, json] of batch) {
      // A value that was replaced during the write stays pending.
      if (pendingChanges.get(key) === json) {
        pendingChanges.delete(key);
      }
    }
    status.setState({ hasFailed: false });
    return true;
  }

  function flushWrites(): Promise<boolean> {
    if (!isBatchQueued) {
      isBatchQueued = true;
      lastBatch = lastBatch.then(writeBatch);
    }
    return lastBatch;
  }

  return {
    status,
    flushWrites,
    getItem(key) {
      const pendingJson = pendingChanges.get(key);
      return pendingJson === undefined ? storage.getItem(key) : Promise.resolve(pendingJson);
    },
    async listKeys() {
      const keys = union(await storage.getAllKeys(), [...pendingChanges.keys()]);
      return keys.filter((key) => key !== JOURNAL_KEY && pendingChanges.get(key) !== null);
    },
    setItem(key, json) {
      pendingChanges.set(key, json);
      if (isWritable) {
        void flushWrites();
      }
    },
    enableWrites() {
      isWritable = true;
      void flushWrites();
    },
  };
}
