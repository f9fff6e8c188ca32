import streets0 from '@assets/districts/streets-0.txt';
import streets1 from '@assets/districts/streets-1.txt';
import streets2 from '@assets/districts/streets-2.txt';
import streets3 from '@assets/districts/streets-3.txt';
import streets4 from '@assets/districts/streets-4.txt';
import streets5 from '@assets/districts/streets-5.txt';
import streets6 from '@assets/districts/streets-6.txt';
import streets7 from '@assets/districts/streets-7.txt';
import streets8 from '@assets/districts/streets-8.txt';
import streets9 from '@assets/districts/streets-9.txt';
import zips from '@assets/districts/zips.txt';

import type { DistrictLookup } from './district-lookup';
import { createTableDistrictLookup } from './table-district-lookup';

const STREET_SHARDS = [
  streets0,
  streets1,
  streets2,
  streets3,
  streets4,
  streets5,
  streets6,
  streets7,
  streets8,
  streets9,
];

/** The lookup over the tables that ship as Metro assets. */
export function createBundledDistrictLookup(
  readAssetText: (assetModule: number) => Promise<string>,
): DistrictLookup {
  return createTableDistrictLookup({
    readZipTable: () => readAssetText(zips),
    readStreetShard: (shardIndex) => {
      const assetModule = STREET_SHARDS[shardIndex];
      if (assetModule === undefined) {
        throw new Error(`STREET_SHARDS has no asset at shardIndex (${shardIndex})`);
      }
      return readAssetText(assetModule);
    },
  });
}
