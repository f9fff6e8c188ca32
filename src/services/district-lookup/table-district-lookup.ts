import { findStreetDistrict } from '@/domain/districts/match-street';
import { parseStreetAddress } from '@/domain/districts/street-address';
import { findStreets, getStreetShardIndex } from '@/domain/districts/street-table';
import { parseZipCode } from '@/domain/districts/zip-code';
import { findZipAreas } from '@/domain/districts/zip-table';
import { getLocalNames } from '@/domain/officeholders/location';
import type { Officeholder } from '@/domain/officeholders/officeholder';

import type { DistrictLookup, DistrictMatch, LookupResult } from './district-lookup';

interface TableReader {
  readZipTable: () => Promise<string>;
  readStreetShard: (shardIndex: number) => Promise<string>;
}

function createResult(
  state: string,
  districts: string[],
  currentOfficeholders: Officeholder[],
): LookupResult {
  const candidates = districts.map((district): DistrictMatch => {
    const names = getLocalNames({ state, district }, currentOfficeholders);
    return { district, representativeName: names.representativeName, senators: names.senators };
  });
  const [match] = candidates;
  return match && candidates.length === 1
    ? { outcome: 'found', ...match }
    : { outcome: 'ambiguous', candidates };
}

/** Each call reads its tables again. A lookup is rare, so no table stays in memory. */
export function createTableDistrictLookup(tableReader: TableReader): DistrictLookup {
  return {
    async findStates(zipText) {
      const zip = parseZipCode(zipText);
      const areas = zip === null ? [] : findZipAreas(await tableReader.readZipTable(), zip);
      return areas.map((area) => area.state);
    },

    async lookup(street, zipText, state, currentOfficeholders) {
      const zip = parseZipCode(zipText);
      if (zip === null) {
        return { outcome: 'notFound', zipStates: [] };
      }
      const areas = findZipAreas(await tableReader.readZipTable(), zip);
      const districts = areas.find((area) => area.state === state)?.districts;
      if (districts === undefined) {
        return { outcome: 'notFound', zipStates: areas.map((area) => area.state) };
      }
      if (districts.length === 1) {
        return createResult(state, districts, currentOfficeholders);
      }
      const shardText = await tableReader.readStreetShard(getStreetShardIndex(zip));
      const streets = findStreets(shardText, zip, state);
      const district = findStreetDistrict(parseStreetAddress(street), streets);
      return createResult(state, district === null ? districts : [district], currentOfficeholders);
    },
  };
}
