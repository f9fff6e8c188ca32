import { partition, sumBy } from 'es-toolkit';

/** iOS writes a longer value to its own file at once, and the shorter ones when `multiSet` ends. */
const IOS_INLINE_VALUE_LENGTH = 1024;

/**
 * An in-memory KeyValueStorage with injectable faults.
 *
 * - `readError`, `writeError`: every read or write rejects. Removal still works, as on a full disk.
 * - `failedReadIndex`: only that read rejects, counting from 0.
 * - `capacity`: a value is refused when the total length of the values would exceed it.
 * - `snapshots`: the contents after each written or removed key, in the order that iOS uses. These
 *   are the states that a killed app can leave there, since `multiSet` is not transactional.
 */
export function createMemoryStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage = {
    values,
    snapshots: [] as Record<string, string>[],
    isRecordingSnapshots: false,
    readError: null as Error | null,
    writeError: null as Error | null,
    readCount: 0,
    failedReadIndex: null as number | null,
    capacity: null as number | null,
    readJson: (key: string) => JSON.parse(values.get(key) ?? 'null'),
    readValues: () => Object.fromEntries(values),
    getSize: () => sumBy([...values.values()], (value) => value.length),
    async getItem(key: string) {
      startRead();
      return values.get(key) ?? null;
    },
    async getAllKeys() {
      startRead();
      return [...values.keys()];
    },
    async multiSet(entries: [string, string][]) {
      if (entries.length === 0) throw new Error('multiSet requires at least one entry');
      if (storage.writeError) throw storage.writeError;
      const groups = partition(entries, ([, value]) => value.length > IOS_INLINE_VALUE_LENGTH);
      for (const [key, value] of groups.flat()) {
        assertCapacity(value.length - (values.get(key)?.length ?? 0));
        values.set(key, value);
        recordSnapshot();
      }
    },
    async multiRemove(keys: string[]) {
      for (const key of keys) {
        values.delete(key);
        recordSnapshot();
      }
    },
  };

  function startRead() {
    const readIndex = storage.readCount;
    storage.readCount += 1;
    if (storage.readError) throw storage.readError;
    if (readIndex === storage.failedReadIndex) throw new Error(`read ${readIndex} failed`);
  }

  function assertCapacity(addedLength: number) {
    if (storage.capacity !== null && storage.getSize() + addedLength > storage.capacity) {
      throw new Error(`the write exceeds capacity (${storage.capacity})`);
    }
  }

  function recordSnapshot() {
    if (storage.isRecordingSnapshots) storage.snapshots.push(storage.readValues());
  }

  return storage;
}
