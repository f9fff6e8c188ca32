import { readFileSync } from 'node:fs';

import { InputError } from './run-script';

/** Reads a UTF-8 file without its byte order mark. */
export function readTextFile(filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    throw new InputError(`${filePath}: cannot be read as UTF-8 text: ${String(error)}`);
  }
}
