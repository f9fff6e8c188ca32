import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';

import { normalizeStreetName } from '@/domain/districts/street-name';

import {
  districtFieldSchema,
  integerFieldSchema,
  optionalDistrictFieldSchema,
  stateFieldSchema,
  zipFieldSchema,
} from './address-fields';
import { parseCsv, readCsvFile } from '../lib/read-csv-file';
import { InputError } from '../lib/run-script';

const CONGRESS_NUMBER = 120;

const areaRowSchema = z.object({
  zip: zipFieldSchema.pipe(z.string().regex(/^\d{5}$/, 'expected five digits')),
  state: stateFieldSchema,
  district: districtFieldSchema,
});

const zctaRowSchema = areaRowSchema.extend({ population: integerFieldSchema });
export type ZctaRow = z.infer<typeof zctaRowSchema>;

/** `district` is an estimate, and is null where none exists. */
const nonZctaRowSchema = areaRowSchema.extend({ district: optionalDistrictFieldSchema });
export type NonZctaRow = z.infer<typeof nonZctaRowSchema>;

const rangeRowSchema = areaRowSchema
  .extend({
    street: z.string().transform(normalizeStreetName).pipe(z.string().min(1, 'must not be empty')),
    parity: z
      .string()
      .toUpperCase()
      .pipe(z.enum(['O', 'E', 'B'])),
    from_number: integerFieldSchema,
    to_number: integerFieldSchema,
  })
  .refine((row) => row.from_number <= row.to_number, 'from_number exceeds to_number');
export type RangeRow = z.infer<typeof rangeRowSchema>;

export interface InputRows {
  zctaRows: ZctaRow[];
  nonZctaRows: NonZctaRow[];
  rangeRows: RangeRow[];
}

function readGzipFile(filePath: string): string {
  try {
    return new TextDecoder().decode(gunzipSync(readFileSync(filePath)));
  } catch (error) {
    throw new InputError(`${filePath}: cannot be read as a gzip file: ${String(error)}`);
  }
}

export function readInputRows(inputDirectory: string): InputRows {
  const getPath = (name: string): string =>
    path.join(inputDirectory, `${name}-${CONGRESS_NUMBER}.csv`);
  const rangesPath = `${getPath('street-ranges')}.gz`;
  return {
    zctaRows: readCsvFile(getPath('zip-districts'), zctaRowSchema),
    nonZctaRows: readCsvFile(getPath('non-zcta-zips'), nonZctaRowSchema),
    rangeRows: parseCsv(readGzipFile(rangesPath), rangeRowSchema, rangesPath),
  };
}
