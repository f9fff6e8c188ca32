import { groupBy, isSubset, sortBy, uniq } from 'es-toolkit';

import type { Street, StreetSegment } from '@/domain/districts/street-table';

import type { RangeRow } from './input-rows';

function listRowDistricts(rows: RangeRow[]): string[] {
  return uniq(rows.map(({ district }) => district));
}

function createSegment({ district, parity, from_number, to_number }: RangeRow): StreetSegment {
  return { district, range: { parity, from: from_number, to: to_number } };
}

/**
 * Builds the streets of one ZIP area. A street in one district needs no number ranges, unless one of
 * `areaDistricts` has no addresses in the source: any street may then continue into that district.
 */
export function buildStreets(areaRows: RangeRow[], areaDistricts: string[]): Street[] {
  const isAreaCovered = isSubset(listRowDistricts(areaRows), areaDistricts);
  const streets = Object.entries(groupBy(areaRows, ({ street }) => street)).map(([name, rows]) => {
    const districts = listRowDistricts(rows);
    const segments =
      isAreaCovered && districts.length === 1
        ? districts.map((district) => ({ district, range: null }))
        : rows.map(createSegment);
    return { name, segments };
  });
  return sortBy(streets, ['name']);
}
