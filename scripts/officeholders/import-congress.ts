import { stringify } from 'csv-stringify/sync';
import { isEqual, omit } from 'es-toolkit';
import { statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getCalendarDate, type CalendarDate } from '@/domain/calendar/calendar-date';

import { buildFeed } from './build-feed';
import { readLegislators } from './read-legislators';
import {
  getSourcePath,
  LIST_SEPARATOR,
  readSourceRows,
  termRowSchema,
  type TermRow,
} from './source-rows';
import { parseCsv } from '../lib/read-csv-file';

const COLUMNS: (keyof TermRow)[] = [
  'role',
  'jurisdiction',
  'name',
  'surname',
  'other_first_names',
  'term_start',
  'term_end',
  'source',
  'as_of',
];

function formatCsv(congress: TermRow[]): string {
  const records = congress.map((row) => ({
    ...row,
    other_first_names: row.other_first_names.join(LIST_SEPARATOR),
  }));
  return stringify(records, { header: true, columns: COLUMNS });
}

/**
 * Replaces congress.csv, unless the result is an invalid feed. Without `asOf`, an unchanged Congress
 * keeps its date, and a changed one takes the modification date of the upstream file.
 */
export function importCongress(
  inputDirectory: string,
  sourceDirectory: string,
  asOf?: CalendarDate,
): void {
  const inputPath = path.join(inputDirectory, 'legislators-current.yaml');
  const members = readLegislators(inputPath);
  const rows = readSourceRows(sourceDirectory);
  const previousMembers = rows.congress.map((row) => omit(row, ['as_of']));
  if (asOf === undefined && isEqual(members, previousMembers)) {
    return;
  }
  const importDate = asOf ?? getCalendarDate(statSync(inputPath).mtimeMs);
  const csvText = formatCsv(members.map((member) => ({ ...member, as_of: importDate })));
  // Throws before the write if the content build would refuse the new file.
  buildFeed({ ...rows, congress: parseCsv(csvText, termRowSchema, 'the new congress.csv') });
  writeFileSync(getSourcePath(sourceDirectory, 'congress.csv'), csvText);
}
