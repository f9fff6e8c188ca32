import { JURISDICTIONS, listDistricts } from '@/domain/officeholders/jurisdictions';

import { assertSeatsMatch } from './assert-seats-match';
import type { NonZctaRow } from './input-rows';

const allSeatRows = JURISDICTIONS.flatMap(({ code }) =>
  listDistricts(code).map((district) => ({ zip: '00001', state: code, district })),
);

function validateRows(nonZctaRows: NonZctaRow[]) {
  assertSeatsMatch({ zctaRows: [], nonZctaRows, rangeRows: [] });
}

describe('assertSeatsMatch', () => {
  it('names a district that has no ZIP code', () => {
    const rows = allSeatRows.filter(({ state }) => state !== 'GU');

    expect(() => validateRows(rows)).toThrow(/no ZIP code in these districts: GU-0$/);
  });

  it('names a district that does not exist', () => {
    const rows = [...allSeatRows, { zip: '20001', state: 'DC', district: '98' }];

    expect(() => validateRows(rows)).toThrow('zip 20001: district DC-98 does not exist');
  });
});
