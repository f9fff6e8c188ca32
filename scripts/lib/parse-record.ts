import { get } from 'es-toolkit/compat';
import type { z } from 'zod';

import { InputError } from './run-script';

/** Validates one record of a file. Each line of an error names `location`, the field and its value. */
export function parseRecord<Schema extends z.ZodType>(
  record: unknown,
  schema: Schema,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(record);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({ path, message }) => {
    const field =
      path.length === 0 ? '' : `${path.join('.')} (${JSON.stringify(get(record, path))})`;
    return [location, field, message].filter(Boolean).join(': ');
  });
  throw new InputError(lines.join('\n'));
}
