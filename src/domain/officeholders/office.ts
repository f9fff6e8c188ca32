import type { Role } from '@/domain/questions/question';

import { JURISDICTIONS, listDistricts, type Jurisdiction } from './jurisdictions';

/** What a feed record answers for. A capital and the President's party count as offices. */
export interface Office {
  role: Role;
  /** `US`, a postal code such as `CA`, or a House seat such as `CA-7`. */
  jurisdiction: string;
}

export const NATIONAL_JURISDICTION = 'US';

export const NATIONAL_ROLES: Role[] = [
  'president',
  'presidentParty',
  'vicePresident',
  'speaker',
  'chiefJustice',
];

const STATEWIDE_ROLES: Record<Jurisdiction['kind'], Role[]> = {
  state: ['governor', 'senator', 'capital'],
  territory: ['governor', 'capital'],
  district: [],
};

export function formatHouseSeat(state: string, district: string): string {
  return `${state}-${district}`;
}

/** Identifies an office in lookups and error messages: `governor of CA`. */
export function formatOffice({ role, jurisdiction }: Office): string {
  return `${role} of ${jurisdiction}`;
}

export function getSeatCount({ role }: Office): number {
  return role === 'senator' ? 2 : 1;
}

export function listOffices(): Office[] {
  const nationalOffices = NATIONAL_ROLES.map((role) => ({
    role,
    jurisdiction: NATIONAL_JURISDICTION,
  }));
  const statewideOffices = JURISDICTIONS.flatMap(({ code, kind }) =>
    STATEWIDE_ROLES[kind].map((role) => ({ role, jurisdiction: code })),
  );
  const houseOffices = JURISDICTIONS.flatMap(({ code }) =>
    listDistricts(code).map((district): Office => ({
      role: 'representative',
      jurisdiction: formatHouseSeat(code, district),
    })),
  );
  return [...nationalOffices, ...statewideOffices, ...houseOffices];
}
