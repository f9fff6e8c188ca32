import { attemptAsync } from 'es-toolkit';
import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

// Downloaded content is not user data: the app has a bundled copy and can download it again. A
// failure here therefore shows no error, and never delays the writes of user data.

export const CONTENT_KEY_PREFIX = 'content/';

const cacheEntrySchema = z.object({
  /** The version of the app that validated `items`. */
  appVersion: z.string(),
  fetchedAt: timestampSchema,
  /** Null while the bundled copy is current. */
  items: z.array(z.unknown()).min(1).nullable(),
});
export type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** Returns null when the entry is absent, unreadable or invalid. */
export async function readCacheEntry(
  storage: KeyValueStorage,
  path: string,
): Promise<CacheEntry | null> {
  const [, entry] = await attemptAsync(async () => {
    const json = await storage.getItem(CONTENT_KEY_PREFIX + path);
    return json === null ? null : cacheEntrySchema.parse(JSON.parse(json));
  });
  return entry;
}

export function writeCacheEntry(
  storage: KeyValueStorage,
  path: string,
  entry: CacheEntry,
): Promise<void> {
  return storage.multiSet([[CONTENT_KEY_PREFIX + path, JSON.stringify(entry)]]);
}
