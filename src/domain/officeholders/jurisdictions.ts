import { range } from 'es-toolkit';
import { z } from 'zod/v4';

export interface Jurisdiction {
  /** The postal code. */
  code: string;
  name: string;
  kind: 'state' | 'district' | 'territory';
  /** The 2020 apportionment, in effect until January 2033. A non-voting seat counts as one. */
  houseSeatCount: number;
}

/** The district of an at-large or non-voting seat. */
export const AT_LARGE_DISTRICT = '0';

/** In name order. */
export const JURISDICTIONS: Jurisdiction[] = [
  { code: 'AL', name: 'Alabama', kind: 'state', houseSeatCount: 7 },
  { code: 'AK', name: 'Alaska', kind: 'state', houseSeatCount: 1 },
  { code: 'AS', name: 'American Samoa', kind: 'territory', houseSeatCount: 1 },
  { code: 'AZ', name: 'Arizona', kind: 'state', houseSeatCount: 9 },
  { code: 'AR', name: 'Arkansas', kind: 'state', houseSeatCount: 4 },
  { code: 'CA', name: 'California', kind: 'state', houseSeatCount: 52 },
  { code: 'CO', name: 'Colorado', kind: 'state', houseSeatCount: 8 },
  { code: 'CT', name: 'Connecticut', kind: 'state', houseSeatCount: 5 },
  { code: 'DE', name: 'Delaware', kind: 'state', houseSeatCount: 1 },
  { code: 'DC', name: 'District of Columbia', kind: 'district', houseSeatCount: 1 },
  { code: 'FL', name: 'Florida', kind: 'state', houseSeatCount: 28 },
  { code: 'GA', name: 'Georgia', kind: 'state', houseSeatCount: 14 },
  { code: 'GU', name: 'Guam', kind: 'territory', houseSeatCount: 1 },
  { code: 'HI', name: 'Hawaii', kind: 'state', houseSeatCount: 2 },
  { code: 'ID', name: 'Idaho', kind: 'state', houseSeatCount: 2 },
  { code: 'IL', name: 'Illinois', kind: 'state', houseSeatCount: 17 },
  { code: 'IN', name: 'Indiana', kind: 'state', houseSeatCount: 9 },
  { code: 'IA', name: 'Iowa', kind: 'state', houseSeatCount: 4 },
  { code: 'KS', name: 'Kansas', kind: 'state', houseSeatCount: 4 },
  { code: 'KY', name: 'Kentucky', kind: 'state', houseSeatCount: 6 },
  { code: 'LA', name: 'Louisiana', kind: 'state', houseSeatCount: 6 },
  { code: 'ME', name: 'Maine', kind: 'state', houseSeatCount: 2 },
  { code: 'MD', name: 'Maryland', kind: 'state', houseSeatCount: 8 },
  { code: 'MA', name: 'Massachusetts', kind: 'state', houseSeatCount: 9 },
  { code: 'MI', name: 'Michigan', kind: 'state', houseSeatCount: 13 },
  { code: 'MN', name: 'Minnesota', kind: 'state', houseSeatCount: 8 },
  { code: 'MS', name: 'Mississippi', kind: 'state', houseSeatCount: 4 },
  { code: 'MO', name: 'Missouri', kind: 'state', houseSeatCount: 8 },
  { code: 'MT', name: 'Montana', kind: 'state', houseSeatCount: 2 },
  { code: 'NE', name: 'Nebraska', kind: 'state', houseSeatCount: 3 },
  { code: 'NV', name: 'Nevada', kind: 'state', houseSeatCount: 4 },
  { code: 'NH', name: 'New Hampshire', kind: 'state', houseSeatCount: 2 },
  { code: 'NJ', name: 'New Jersey', kind: 'state', houseSeatCount: 12 },
  { code: 'NM', name: 'New Mexico', kind: 'state', houseSeatCount: 3 },
  { code: 'NY', name: 'New York', kind: 'state', houseSeatCount: 26 },
  { code: 'NC', name: 'North Carolina', kind: 'state', houseSeatCount: 14 },
  { code: 'ND', name: 'North Dakota', kind: 'state', houseSeatCount: 1 },
  { code: 'MP', name: 'Northern Mariana Islands', kind: 'territory', houseSeatCount: 1 },
  { code: 'OH', name: 'Ohio', kind: 'state', houseSeatCount: 15 },
  { code: 'OK', name: 'Oklahoma', kind: 'state', houseSeatCount: 5 },
  { code: 'OR', name: 'Oregon', kind: 'state', houseSeatCount: 6 },
  { code: 'PA', name: 'Pennsylvania', kind: 'state', houseSeatCount: 17 },
  { code: 'PR', name: 'Puerto Rico', kind: 'territory', houseSeatCount: 1 },
  { code: 'RI', name: 'Rhode Island', kind: 'state', houseSeatCount: 2 },
  { code: 'SC', name: 'South Carolina', kind: 'state', houseSeatCount: 7 },
  { code: 'SD', name: 'South Dakota', kind: 'state', houseSeatCount: 1 },
  { code: 'TN', name: 'Tennessee', kind: 'state', houseSeatCount: 9 },
  { code: 'TX', name: 'Texas', kind: 'state', houseSeatCount: 38 },
  { code: 'VI', name: 'U.S. Virgin Islands', kind: 'territory', houseSeatCount: 1 },
  { code: 'UT', name: 'Utah', kind: 'state', houseSeatCount: 4 },
  { code: 'VT', name: 'Vermont', kind: 'state', houseSeatCount: 1 },
  { code: 'VA', name: 'Virginia', kind: 'state', houseSeatCount: 11 },
  { code: 'WA', name: 'Washington', kind: 'state', houseSeatCount: 10 },
  { code: 'WV', name: 'West Virginia', kind: 'state', houseSeatCount: 2 },
  { code: 'WI', name: 'Wisconsin', kind: 'state', houseSeatCount: 8 },
  { code: 'WY', name: 'Wyoming', kind: 'state', houseSeatCount: 1 },
];

export function findJurisdiction(code: string): Jurisdiction | undefined {
  return JURISDICTIONS.find((jurisdiction) => jurisdiction.code === code);
}

export const jurisdictionCodeSchema = z
  .string()
  .refine((code) => findJurisdiction(code) !== undefined, 'expected a postal code such as CA');

/** Returns `code` itself when no jurisdiction has it. */
export function getJurisdictionName(code: string): string {
  return findJurisdiction(code)?.name ?? code;
}

/** The congressional districts of the jurisdiction `code`, in numeric order. */
export function listDistricts(code: string): string[] {
  const seatCount = findJurisdiction(code)?.houseSeatCount ?? 0;
  return seatCount === 1 ? [AT_LARGE_DISTRICT] : range(1, seatCount + 1).map(String);
}
