import { parseDocument } from 'yaml';
import type { z } from 'zod';

import { readTextFile } from './read-text-file';
import { InputError } from './run-script';

/** Names a top-level entry in an error message, given its list index or map key. */
type EntryFormatter = (entryKey: PropertyKey, document: unknown) => string;

/** Reads and validates a YAML file. Each line of an error names the file, the entry and the field. */
export function readYamlFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  formatEntry: EntryFormatter = String,
): Value {
  const yamlDocument = parseDocument(readTextFile(filePath));
  const [syntaxError] = yamlDocument.errors;
  if (syntaxError) {
    throw new InputError(`${filePath}: ${syntaxError.message}`);
  }
  const document: unknown = yamlDocument.toJS();
  const result = schema.safeParse(document);
  if (result.success) {
    return result.data;
  }
  if (document === null) {
    throw new InputError(`${filePath}: has no entries; lines must end in LF or CRLF`);
  }
  const lines = result.error.issues.map(({ path: [entryKey, ...fieldPath], message }) => {
    const entry = entryKey === undefined ? '' : formatEntry(entryKey, document);
    return [filePath, entry, fieldPath.join('.'), message].filter(Boolean).join(': ');
  });
  throw new InputError(lines.join('\n'));
}
