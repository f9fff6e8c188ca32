/**
 * An in-memory KeyValueStorage. Set `readError` or `writeError` to make reads or writes reject.
 * `snapshots` holds the contents after each written or removed key, which is every state that a
 * killed app can leave on iOS, where `multiSet` is not transactional.
 */
export function createMemoryStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage = {
    values,
    snapshots: [] as Record<string, string>[],
    isRecordingSnapshots: false,
    readError: null as Error | null,
    writeError: null as Error | null,
    readJson: (key: string) => JSON.parse(values.get(key) ?? 'null'),
    async getItem(key: string) {
      if (storage.readError) throw storage.readError;
      return values.get(key) ?? null;
    },
    async getAllKeys() {
      if (storage.readError) throw storage.readError;
      return [...values.keys()];
    },
    async multiSet(entries: [string, string][]) {
      if (storage.writeError) throw storage.writeError;
      for (const [key, value] of entries) {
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

  function recordSnapshot() {
    if (storage.isRecordingSnapshots) storage.snapshots.push(Object.fromEntries(values));
  }

  return storage;
}
