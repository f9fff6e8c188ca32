import type { Officeholder } from '@/domain/officeholders/officeholder';

export interface DistrictMatch {
  /** `'0'` for an at-large or non-voting seat. */
  district: string;
  /** Null when the seat is vacant. */
  representativeName: string | null;
  senators: string[];
}

export type LookupResult =
  | ({ outcome: 'found' } & DistrictMatch)
  /** The user chooses; the likeliest candidate is first. */
  | { outcome: 'ambiguous'; candidates: DistrictMatch[] }
  /** `zipStates` is empty for an unknown ZIP code; otherwise it lists the states that have it. */
  | { outcome: 'notFound'; zipStates: string[] };

/** Both methods reject when a table cannot be loaded. */
export interface DistrictLookup {
  lookup: (
    street: string,
    zip: string,
    state: string,
    currentOfficeholders: Officeholder[],
  ) => Promise<LookupResult>;
  /** The state codes of `zip`, most populous first. */
  findStates: (zip: string) => Promise<string[]>;
}
