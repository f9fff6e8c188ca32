import { attempt, isPlainObject, omitBy } from 'es-toolkit';
import type { z } from 'zod/v4';

import type { Database } from './database';
import { createQuarantineKey } from './quarantine';

/** One JSON value in storage. */
export interface StoredRecord<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Null for a value that is useful only when all of it is valid. */
  defaultValue: Value;
}

/** Drops the elements or properties that `error` names. A property of `defaultValue` is restored. */
function omitInvalidEntries(value: unknown, error: z.ZodError, defaultValue: unknown): unknown {
  const invalidKeys = new Set(error.issues.map((issue) => issue.path[0]));
  if (Array.isArray(value) && Array.isArray(defaultValue)) {
    return value.filter((_element, index) => !invalidKeys.has(index));
  }
  if (isPlainObject(value) && isPlainObject(defaultValue)) {
    return { ...defaultValue, ...omitBy(value, (_property, key) => invalidKeys.has(key)) };
  }
  return undefined;
}

/** A null `value` removes the key. */
export function writeRecord<Value>(
  database: Database,
  record: StoredRecord<Value>,
  value: Value,
): void {
  database.setItem(record.key, value === null ? null : JSON.stringify(value));
}

/**
 * Returns `record.defaultValue` when the key is absent. An invalid value is quarantined and replaced
 * by its valid entries, so that one invalid card does not cost the others. A storage error rejects.
 */
export async function readRecord<Value>(
  database: Database,
  record: StoredRecord<Value>,
): Promise<Value> {
  const { key, schema, defaultValue } = record;
  const json = await database.getItem(key);
  if (json === null) {
    return defaultValue;
  }
  const [, value] = attempt((): unknown => JSON.parse(json));
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const validEntries = omitInvalidEntries(value, result.error, defaultValue);
  const recoveredValue = schema.safeParse(validEntries).data ?? defaultValue;
  database.setItem(createQuarantineKey(key), json);
  writeRecord(database, record, recoveredValue);
  return recoveredValue;
}
