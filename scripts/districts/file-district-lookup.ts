import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DistrictLookup } from '@/services/district-lookup/district-lookup';
import { createTableDistrictLookup } from '@/services/district-lookup/table-district-lookup';

import { getStreetShardFileName, TABLE_DIRECTORY, ZIP_TABLE_FILE_NAME } from './table-files';

/** The read is synchronous, so that a lookup completes under Jest's fake timers. */
function readTable(fileName: string): Promise<string> {
  return Promise.resolve(readFileSync(path.join(TABLE_DIRECTORY, fileName), 'utf8'));
}

/** The app's lookup and tables, read from the file system instead of through Metro. */
export function createFileDistrictLookup(): DistrictLookup {
  return createTableDistrictLookup({
    readZipTable: () => readTable(ZIP_TABLE_FILE_NAME),
    readStreetShard: (shardIndex) => readTable(getStreetShardFileName(shardIndex)),
  });
}
