import { nanoid } from 'nanoid/non-secure';

/** A new key that keeps the invalid value of `key`, so that no later write replaces it. */
export function createQuarantineKey(key: string): string {
  return `quarantine/${key}/${nanoid()}`;
}
