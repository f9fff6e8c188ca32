import { camelCase, capitalize } from 'es-toolkit';
import path from 'node:path';
import { z } from 'zod';

import { roleSchema } from '@/domain/questions/question';

import { readCsvFile } from '../lib/read-csv-file';

export const LIST_SEPARATOR = '|';

const cellSchema = z.string().transform((text) => text.normalize().replace(/\s+/g, ' ').trim());
const requiredCellSchema = cellSchema.pipe(z.string().min(1, 'must not be empty'));
const nameSchema = z
  .string()
  .regex(/^[\p{L} .'’-]+$/u, 'expected only letters, spaces, periods, apostrophes and hyphens');
const dateSchema = z.iso.date('expected a date in the format YYYY-MM-DD');
const dateCellSchema = cellSchema.pipe(dateSchema);
const listCellSchema = cellSchema.transform((text) =>
  text
    .split(LIST_SEPARATOR)
    .map((item) => item.trim())
    .filter(Boolean),
);

const commonRowSchema = z.object({
  jurisdiction: requiredCellSchema.transform((code) => code.toUpperCase()),
  name: requiredCellSchema.pipe(nameSchema),
  source: requiredCellSchema,
  as_of: dateCellSchema,
});

const capitalRowSchema = commonRowSchema.extend({ accepted_forms: listCellSchema });
export type CapitalRow = z.infer<typeof capitalRowSchema>;

export const termRowSchema = commonRowSchema
  .extend({
    role: cellSchema.transform(camelCase).pipe(roleSchema),
    surname: requiredCellSchema,
    other_first_names: listCellSchema,
    term_start: dateCellSchema,
    term_end: cellSchema.transform((text) => text || undefined).pipe(dateSchema.optional()),
  })
  // A phone that is offline teaches a name until its term_end.
  .refine((row) => row.term_end !== undefined || row.role === 'chiefJustice', {
    path: ['term_end'],
    error: 'must not be empty: only the Chief Justice has no fixed term',
  })
  .refine((row) => row.name.endsWith(` ${row.surname}`), {
    path: ['surname'],
    error: 'must be the last words of name',
  });
export type TermRow = z.infer<typeof termRowSchema>;

const partySchema = z.enum(['Democratic', 'Republican']);
export type Party = z.infer<typeof partySchema>;

const nationalRowSchema = termRowSchema
  .safeExtend({
    party: cellSchema
      .transform((text) => capitalize(text) || undefined)
      .pipe(partySchema.optional()),
  })
  .refine((row) => row.party !== undefined || row.role !== 'president', {
    path: ['party'],
    error: 'must not be empty when role is president',
  });
export type NationalRow = z.infer<typeof nationalRowSchema>;

export interface SourceRows {
  nationalOffices: NationalRow[];
  governors: TermRow[];
  congress: TermRow[];
  congressCorrections: TermRow[];
  capitals: CapitalRow[];
}

export function getSourcePath(sourceDirectory: string, fileName: string): string {
  return path.join(sourceDirectory, 'officeholders', fileName);
}

export function readSourceRows(sourceDirectory: string): SourceRows {
  const getPath = (fileName: string): string => getSourcePath(sourceDirectory, fileName);
  return {
    nationalOffices: readCsvFile(getPath('national-offices.csv'), nationalRowSchema),
    governors: readCsvFile(getPath('governors.csv'), termRowSchema),
    congress: readCsvFile(getPath('congress.csv'), termRowSchema),
    congressCorrections: readCsvFile(getPath('congress-corrections.csv'), termRowSchema),
    capitals: readCsvFile(getPath('capitals.csv'), capitalRowSchema),
  };
}
