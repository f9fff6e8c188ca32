import { z } from 'zod';

import type { StoreContext } from '../store-context';
import { readRecord, type StoredRecord } from './stored-record';

const FORMAT_VERSION = 1;

export const FORMAT_VERSION_RECORD: StoredRecord<number | null> = {
  key: 'format-version',
  schema: z.int().positive(),
  defaultValue: null,
};

export class NewerFormatError extends Error {}

/** Call before any other read: this release would quarantine the values of a newer one. */
export async function checkFormatVersion({ services, writer }: StoreContext): Promise<void> {
  const storedVersion = await readRecord(services.storage, FORMAT_VERSION_RECORD);
  if (storedVersion === null) {
    writer.writeRecord(FORMAT_VERSION_RECORD, FORMAT_VERSION);
  } else if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `stored format version (${storedVersion}) exceeds FORMAT_VERSION (${FORMAT_VERSION})`,
    );
  }
}
