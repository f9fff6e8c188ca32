import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes a JSON array with one record a line, which keeps the file small and its diffs readable. */
export function writeJsonArray(filePath: string, records: unknown[]): void {
  const lines = records.map((record) => JSON.stringify(record));
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `[\n${lines.join(',\n')}\n]\n`);
}
