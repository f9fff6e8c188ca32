import { sumBy } from 'es-toolkit';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { assertSeatsMatch } from './assert-seats-match';
import { buildTables } from './build-tables';
import { readInputRows } from './input-rows';
import { TABLE_DIRECTORY } from './table-files';
import { InputError, runScript } from '../lib/run-script';

const MAX_BYTE_COUNT = 12_000_000;

runScript(() => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [inputDirectory] = positionals;
  if (inputDirectory === undefined || positionals.length > 1) {
    throw new InputError('Usage: npm run import:districts -- DIRECTORY');
  }

  const inputRows = readInputRows(inputDirectory);
  assertSeatsMatch(inputRows);
  const tables = buildTables(inputRows);
  const byteCount = sumBy(tables, ({ text }) => Buffer.byteLength(text));
  if (byteCount > MAX_BYTE_COUNT) {
    throw new InputError(
      `The tables (${byteCount} bytes) exceed the limit (${MAX_BYTE_COUNT} bytes)`,
    );
  }

  mkdirSync(TABLE_DIRECTORY, { recursive: true });
  for (const { fileName, text } of tables) {
    writeFileSync(path.join(TABLE_DIRECTORY, fileName), text);
  }
  console.log(`Wrote ${tables.length} tables (${byteCount} bytes) to ${TABLE_DIRECTORY}.`);
});
