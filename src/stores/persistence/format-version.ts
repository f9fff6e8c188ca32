import { z } from 'zod/v4';

import type { Database } from './database';
import { readRecord, writeRecord, type StoredRecord } from './stored-record';

const FORMAT_VERSION = 1;

export const FORMAT_VERSION_RECORD: StoredRecord<number | null> = {
  key: 'format-version',
  schema: z.int().positive(),
  defaultValue: null,
};

export class NewerFormatError extends Error {}

/** Call before any other read: this release would quarantine the values of a newer one. */
export async function checkFormatVersion(database: Database): Promise<void> {
  const storedVersion = await readRecord(database, FORMAT_VERSION_RECORD);
  if (storedVersion === null) {
    writeRecord(database, FORMAT_VERSION_RECORD, FORMAT_VERSION);
  } else if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `stored format version (${storedVersion}) exceeds FORMAT_VERSION (${FORMAT_VERSION})`,
    );
  }
}
