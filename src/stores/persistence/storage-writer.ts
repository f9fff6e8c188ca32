import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import type { StoredRecord } from './stored-record';

export const WRITE_RETRY_DELAY_MS = 3000;

export interface WriteStatus {
  /** True from a failed write until every pending value is stored. */
  hasFailed: boolean;
}

export interface StorageWriter {
  status: StoreApi<WriteStatus>;
  /** Values written in the same synchronous run are stored in one batch, in call order. */
  writeRecord: <Value>(record: StoredRecord<Value>, value: Value) => void;
  /** Attempts the pending writes now. Resolves to whether all of them were stored. */
  flushWrites: () => Promise<boolean>;
  /** Drops the pending values whose key matches, and waits for the batch in progress. */
  discardWrites: (isDiscarded: (key: string) => boolean) => Promise<void>;
}

export function createStorageWriter(storage: KeyValueStorage): StorageWriter {
  const status = createStore<WriteStatus>(() => ({ hasFailed: false }));
  const pendingValues = new Map<string, unknown>();
  let lastBatch = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch(): Promise<boolean> {
    clearTimeout(retryTimer);
    const batch = [...pendingValues];
    try {
      if (batch.length > 0) {
        await storage.multiSet(batch.map(([key, value]) => [key, JSON.stringify(value)]));
      }
    } catch {
      status.setState({ hasFailed: true });
      retryTimer = setTimeout(() => void flushWrites(), WRITE_RETRY_DELAY_MS);
      return false;
    }
    for (const [key, value] of batch) {
      // A value that was replaced during the write stays pending.
      if (pendingValues.get(key) === value) {
        pendingValues.delete(key);
      }
    }
    status.setState({ hasFailed: false });
    return true;
  }

  function flushWrites(): Promise<boolean> {
    lastBatch = lastBatch.then(writeBatch);
    return lastBatch;
  }

  return {
    status,
    flushWrites,
    writeRecord({ key }, value) {
      // Deleting first moves the key to the end of the batch order.
      pendingValues.delete(key);
      pendingValues.set(key, value);
      void flushWrites();
    },
    async discardWrites(isDiscarded) {
      [...pendingValues.keys()].filter(isDiscarded).forEach((key) => pendingValues.delete(key));
      await lastBatch;
    },
  };
}
