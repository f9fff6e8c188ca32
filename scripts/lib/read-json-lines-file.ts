import type { z } from 'zod';

import { parseRecord } from './parse-record';
import { readTextFile } from './read-text-file';
import { InputError } from './run-script';

function parseJson(line: string, location: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new InputError(`${location}: expected one JSON value a line: ${String(error)}`);
  }
}

/** Reads and validates a JSON Lines file. An error names the file, the line and the field. */
export function readJsonLinesFile<Value>(filePath: string, schema: z.ZodType<Value>): Value[] {
  return readTextFile(filePath)
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({ line, location: `${filePath}: line ${index + 1}` }))
    .filter(({ line }) => line.trim() !== '')
    .map(({ line, location }) => parseRecord(parseJson(line, location), schema, location));
}
