import { findStreetDistrict } from './match-street';
import { parseStreetAddress } from './street-address';
import type { Street } from './street-table';

const streets: Street[] = [
  { name: 'N OAK ST', segments: [{ district: '1', range: null }] },
  { name: 'S OAK ST', segments: [{ district: '2', range: null }] },
  { name: 'ELM AVE', segments: [{ district: '1', range: null }] },
  { name: 'ELM AVE EXT', segments: [{ district: '2', range: null }] },
  { name: 'W PINE RD', segments: [{ district: '2', range: null }] },
  { name: 'E ST NW', segments: [{ district: '2', range: null }] },
  {
    name: 'MAIN ST',
    segments: [
      { district: '1', range: { parity: 'O', from: 1, to: 99 } },
      { district: '2', range: { parity: 'E', from: 2, to: 98 } },
      { district: '2', range: { parity: 'B', from: 200, to: 300 } },
      { district: '1', range: { parity: 'B', from: 300, to: 400 } },
    ],
  },
];

function findDistrict(text: string) {
  return findStreetDistrict(parseStreetAddress(text), streets);
}

describe('findStreetDistrict', () => {
  it.each([
    ['any number on a street in one district', '9999 N Oak St', '1'],
    ['a street in one district without a number', 'S Oak St', '2'],
    ['the odd side of a boundary street', '51 Main St', '1'],
    ['the even side of a boundary street', '52 Main St', '2'],
    ['the first number of a range', '200 Main St', '2'],
    ['the last number of a range', '400 Main St', '1'],
    ['an exact name that starts a longer one', '5 Elm Ave', '1'],
    ['a name without its direction and type', '5 Pine', '2'],
    ['a street followed by a bare unit', '5 Elm Ave 4B', '1'],
    ['a street followed by the city', '5 Pine Rd Springfield', '2'],
    ['a lettered street followed by a bare unit', '5 E St NW 301', '2'],
  ])('resolves %s', (_description, text, expectedDistrict) => {
    expect(findDistrict(text)).toBe(expectedDistrict);
  });

  it.each([
    ['an unknown street', '5 Maple St'],
    ['an empty street', '5'],
    ['a street type alone', '5 Street'],
    ['a number between two ranges', '150 Main St'],
    ['a number in the ranges of two districts', '300 Main St'],
    ['a boundary street without a number', 'Main St'],
    ['a short name whose streets are in different districts', '5 Oak St'],
    ['a different direction', '5 E Pine Rd'],
    ['a different street type', '5 W Pine Ct'],
    ['a longer name that starts with a known one', '5 Pine Hill Rd'],
  ])('returns null for %s', (_description, text) => {
    expect(findDistrict(text)).toBeNull();
  });
});
