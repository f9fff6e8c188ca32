import { groupBy, range, sortBy } from 'es-toolkit';

import { formatTable, type TableRow } from '@/domain/districts/lookup-table';
import {
  createStreetRow,
  getStreetShardIndex,
  STREET_SHARD_COUNT,
} from '@/domain/districts/street-table';
import { createZipRow, type ZipArea } from '@/domain/districts/zip-table';

import { buildStreets } from './build-streets';
import { buildZipAreas } from './build-zip-areas';
import type { InputRows, RangeRow } from './input-rows';
import { getStreetShardFileName, ZIP_TABLE_FILE_NAME } from './table-files';

interface TableFile {
  fileName: string;
  text: string;
}

/** Only an area with several districts needs its streets. */
function buildStreetRows(zip: string, areas: ZipArea[], zipRangeRows: RangeRow[]): TableRow[] {
  return areas.flatMap(({ state, districts }) => {
    const areaRows = zipRangeRows.filter((row) => row.state === state);
    return districts.length > 1 && areaRows.length > 0
      ? createStreetRow(zip, state, buildStreets(areaRows, districts))
      : [];
  });
}

export function buildTables({ zctaRows, nonZctaRows, rangeRows }: InputRows): TableFile[] {
  const zipEntries = sortBy(Object.entries(buildZipAreas(zctaRows, nonZctaRows)), [([zip]) => zip]);
  const rangeRowsByZip = groupBy(rangeRows, ({ zip }) => zip);
  const zipRows = zipEntries.map(([zip, areas]) => createZipRow(zip, areas));
  const streetShards = range(STREET_SHARD_COUNT).map((shardIndex) => {
    const streetRows = zipEntries
      .filter(([zip]) => getStreetShardIndex(zip) === shardIndex)
      .flatMap(([zip, areas]) => buildStreetRows(zip, areas, rangeRowsByZip[zip] ?? []));
    return { fileName: getStreetShardFileName(shardIndex), text: formatTable(streetRows) };
  });
  return [{ fileName: ZIP_TABLE_FILE_NAME, text: formatTable(zipRows) }, ...streetShards];
}
