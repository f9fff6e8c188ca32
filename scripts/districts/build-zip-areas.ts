import { groupBy, mapValues, orderBy, partition, sortBy, sumBy, uniq } from 'es-toolkit';

import type { ZipArea } from '@/domain/districts/zip-table';
import { listDistricts } from '@/domain/officeholders/jurisdictions';

import type { NonZctaRow, ZctaRow } from './input-rows';

/** Most populous first. An unpopulated part counts only when no part is populated. */
function rankDistricts(areaRows: ZctaRow[]): string[] {
  const populatedRows = areaRows.filter(({ population }) => population > 0);
  const rows = populatedRows.length > 0 ? populatedRows : areaRows;
  return uniq(orderBy(rows, ['population'], ['desc']).map(({ district }) => district));
}

function createZctaAreas(zipRows: ZctaRow[]): ZipArea[] {
  const rowsByState = Object.entries(groupBy(zipRows, ({ state }) => state));
  return sortBy(rowsByState, [([, rows]) => -sumBy(rows, ({ population }) => population)]).map(
    ([state, rows]) => ({ state, districts: rankDistricts(rows) }),
  );
}

/** The holder of a PO box may live anywhere in the state, so the estimate only leads the list. */
function createEstimatedArea({ state, district: estimate }: NonZctaRow): ZipArea {
  return {
    state,
    districts: partition(listDistricts(state), (district) => district === estimate).flat(),
  };
}

/** Maps each ZIP code to its areas. Census data replaces an estimate for the same ZIP code. */
export function buildZipAreas(
  zctaRows: ZctaRow[],
  nonZctaRows: NonZctaRow[],
): Record<string, ZipArea[]> {
  const zctaRowsByZip = groupBy(zctaRows, ({ zip }) => zip);
  const nonZctaRowsByZip = groupBy(nonZctaRows, ({ zip }) => zip);
  return {
    ...mapValues(nonZctaRowsByZip, (rows) => rows.map(createEstimatedArea)),
    ...mapValues(zctaRowsByZip, createZctaAreas),
  };
}
