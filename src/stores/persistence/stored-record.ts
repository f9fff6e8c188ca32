import { attempt } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/key-value-storage';

export const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** One JSON value in storage. */
export interface StoredRecord<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/**
 * Returns `record.defaultValue` when the key is absent or its value is invalid. An invalid value is
 * moved to a quarantine key first, so that no later write replaces it. A storage error rejects.
 */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  record: StoredRecord<Value>,
): Promise<Value> {
  const json = await storage.getItem(record.key);
  if (json === null) {
    return record.defaultValue;
  }
  const [, result] = attempt(() => record.schema.safeParse(JSON.parse(json)));
  if (result?.success) {
    return result.data;
  }
  await storage.multiSet([[`${QUARANTINE_KEY_PREFIX}${record.key}/${nanoid()}`, json]]);
  await storage.multiRemove([record.key]);
  return record.defaultValue;
}
