import { buildStreets } from './build-streets';
import type { RangeRow } from './input-rows';

const range = { parity: 'B', from: 1, to: 9 };

function createRow(street: string, district: string): RangeRow {
  return { zip: '87001', state: 'NM', street, district, parity: 'B', from_number: 1, to_number: 9 };
}

describe('buildStreets', () => {
  it('drops the ranges of a street in one district', () => {
    expect(buildStreets([createRow('OAK ST', '1'), createRow('ELM ST', '2')], ['1', '2'])).toEqual([
      { name: 'ELM ST', segments: [{ district: '2', range: null }] },
      { name: 'OAK ST', segments: [{ district: '1', range: null }] },
    ]);
  });

  it('keeps the ranges of a street that crosses districts', () => {
    const [street] = buildStreets([createRow('OAK ST', '1'), createRow('OAK ST', '2')], ['1', '2']);

    expect(street.segments).toEqual([
      { district: '1', range },
      { district: '2', range },
    ]);
  });

  it('keeps the ranges when a district of the area has no addresses', () => {
    const [street] = buildStreets([createRow('OAK ST', '1')], ['1', '2']);

    expect(street.segments).toEqual([{ district: '1', range }]);
  });
});
