import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';
import type { Role } from '@/domain/questions/question';

import {
  AT_LARGE_DISTRICT,
  getJurisdictionName,
  jurisdictionCodeSchema,
  listDistricts,
} from './jurisdictions';
import { formatHouseSeat } from './office';
import { selectByOffice, type Officeholder } from './officeholder';

const residenceSchema = z.object({
  state: jurisdictionCodeSchema,
  /** Null when the user is not sure of the district. */
  district: z.string().nullable(),
});
export type Residence = z.infer<typeof residenceSchema>;

/** The names are those at `savedAt`. Answers never use them: they resolve against today's feed. */
export const locationSchema = residenceSchema.extend({
  representativeName: z.string().nullable(),
  senators: z.array(z.string()),
  governor: z.string().nullable(),
  capital: z.string().nullable(),
  savedAt: timestampSchema,
});
export type Location = z.infer<typeof locationSchema>;

/** Null unless `state` has `district`. A state with one House seat needs no saved district. */
export function resolveDistrict({ state, district }: Residence): string | null {
  const districts = listDistricts(state);
  if (districts.length === 1) {
    return AT_LARGE_DISTRICT;
  }
  return district !== null && districts.includes(district) ? district : null;
}

/** The holders of the local office `role` at `residence`. */
export function selectLocalHolders(
  role: Role,
  residence: Residence,
  currentOfficeholders: Officeholder[],
): Officeholder[] {
  if (role !== 'representative') {
    return selectByOffice(currentOfficeholders, role, residence.state);
  }
  const district = resolveDistrict(residence);
  return district === null
    ? []
    : selectByOffice(currentOfficeholders, role, formatHouseSeat(residence.state, district));
}

export function getLocalNames(
  residence: Residence,
  currentOfficeholders: Officeholder[],
): Pick<Location, 'representativeName' | 'senators' | 'governor' | 'capital'> {
  const listNames = (role: Role): string[] =>
    selectLocalHolders(role, residence, currentOfficeholders).map(({ name }) => name);
  return {
    representativeName: listNames('representative')[0] ?? null,
    senators: listNames('senator'),
    governor: listNames('governor')[0] ?? null,
    capital: listNames('capital')[0] ?? null,
  };
}

export function createLocation(
  residence: Residence,
  currentOfficeholders: Officeholder[],
  now: number,
): Location {
  return {
    state: residence.state,
    district: resolveDistrict(residence),
    ...getLocalNames(residence, currentOfficeholders),
    savedAt: now,
  };
}

export function formatResidence(residence: Residence): string {
  const name = getJurisdictionName(residence.state);
  const district = resolveDistrict(residence);
  return district === null || district === AT_LARGE_DISTRICT
    ? name
    : `${name}, District ${district}`;
}
