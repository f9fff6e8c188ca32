import { z } from 'zod';

import { jurisdictionCodeSchema } from '@/domain/officeholders/jurisdictions';

const fieldSchema = z
  .union([z.string(), z.number()], 'expected a string or a number')
  .transform((value) => String(value).trim());

export const integerFieldSchema = fieldSchema
  .pipe(z.string().regex(/^\d+(\.0)?$/, 'expected a whole number without separators'))
  .transform(Number);

export const districtFieldSchema = integerFieldSchema.transform(String);

export const optionalDistrictFieldSchema = z.preprocess(
  (value) => (value === '' ? null : value),
  districtFieldSchema.nullable(),
);

export const stateFieldSchema = z.string().trim().toUpperCase().pipe(jurisdictionCodeSchema);

/** Restores the leading zeros that a spreadsheet or a JSON number drops. */
export const zipFieldSchema = fieldSchema.transform((text) =>
  text.replace(/^\d{3,4}(?=-\d{4}$|$)/, (digits) => digits.padStart(5, '0')),
);
