import type { z } from 'zod';

import { readTextFile } from './read-text-file';
import { InputError } from './run-script';

function parseJsonLine<Value>(line: string, schema: z.ZodType<Value>, location: string): Value {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    throw new InputError(`${location}: expected one JSON value a line: ${String(error)}`);
  }
  const result = schema.safeParse(json);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(({ path, message }) =>
    [location, path.join('.'), message].filter(Boolean).join(': '),
  );
  throw new InputError(messages.join('\n'));
}

/** Reads and validates a JSON Lines file. An error names the file, the line and the field. */
export function readJsonLinesFile<Value>(filePath: string, schema: z.ZodType<Value>): Value[] {
  return readTextFile(filePath)
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) =>
      line.trim() === '' ? [] : [parseJsonLine(line, schema, `${filePath}: line ${index + 1}`)],
    );
}
