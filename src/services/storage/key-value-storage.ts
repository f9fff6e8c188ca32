export type StorageEntry = [key: string, value: string];

/** The subset of AsyncStorage that the app uses. The device passes AsyncStorage itself. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  getAllKeys: () => Promise<readonly string[]>;
  multiSet: (entries: StorageEntry[]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}
