import { attemptAsync } from 'es-toolkit';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/key-value-storage';

// Downloaded content is not user data: the app has a bundled copy and can download it again. A
// failure here therefore shows no error, and never delays the writes of user data.

export const CONTENT_KEY_PREFIX = 'content/';

/** Returns null when the value is absent, unreadable or invalid. */
export async function readCachedContent<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [, value] = await attemptAsync(async () => {
    const json = await storage.getItem(CONTENT_KEY_PREFIX + name);
    return json === null ? null : schema.parse(JSON.parse(json));
  });
  return value;
}

export function writeCachedContent(
  storage: KeyValueStorage,
  name: string,
  value: unknown,
): Promise<void> {
  return storage.multiSet([[CONTENT_KEY_PREFIX + name, JSON.stringify(value)]]);
}
