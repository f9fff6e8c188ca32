import { formatTable } from '@/domain/districts/lookup-table';
import { createStreetRow } from '@/domain/districts/street-table';
import { createZipRow } from '@/domain/districts/zip-table';
import type { Officeholder } from '@/domain/officeholders/officeholder';

import { createTableDistrictLookup } from './table-district-lookup';

const zipTable = formatTable([
  createZipRow('01001', [{ state: 'MA', districts: ['1'] }]),
  createZipRow('01007', [
    { state: 'MA', districts: ['2', '1'] },
    { state: 'CT', districts: ['5'] },
  ]),
]);
const streetShard = formatTable([
  createStreetRow('01007', 'MA', [{ name: '5 AVE', segments: [{ district: '1', range: null }] }]),
]);
const officeholders: Officeholder[] = [
  { role: 'representative', jurisdiction: 'MA-1', name: 'Rita Reyes', updatedAt: '2026-12-29' },
  { role: 'senator', jurisdiction: 'MA', name: 'Sam Stone', updatedAt: '2026-12-29' },
];

function createLookup() {
  const readZipTable = jest.fn().mockResolvedValue(zipTable);
  const readStreetShard = jest.fn().mockResolvedValue(streetShard);
  return {
    ...createTableDistrictLookup({ readZipTable, readStreetShard }),
    readZipTable,
    readStreetShard,
  };
}

describe('lookup', () => {
  it('answers with the names of a ZIP code that has one district', async () => {
    expect(await createLookup().lookup('', '01001', 'MA', officeholders)).toEqual({
      outcome: 'found',
      district: '1',
      representativeName: 'Rita Reyes',
      senators: ['Sam Stone'],
    });
  });

  it('resolves a split ZIP code by the street as typed', async () => {
    const result = await createLookup().lookup(' 9 fifth  Avenue Apt 2', '01007-1234', 'MA', []);

    expect(result).toMatchObject({ outcome: 'found', district: '1' });
  });

  it('returns the candidates, likeliest first, for an unknown street', async () => {
    expect(await createLookup().lookup('9 Oak St', '01007', 'MA', officeholders)).toEqual({
      outcome: 'ambiguous',
      candidates: [
        { district: '2', representativeName: null, senators: ['Sam Stone'] },
        { district: '1', representativeName: 'Rita Reyes', senators: ['Sam Stone'] },
      ],
    });
  });

  it('uses the chosen state of a ZIP code that crosses a state line', async () => {
    const result = await createLookup().lookup('9 5th Ave', '01007', 'CT', []);

    expect(result).toMatchObject({ outcome: 'found', district: '5' });
  });

  it('names the states of a ZIP code that is outside the chosen state', async () => {
    const result = await createLookup().lookup('', '01007', 'TX', []);

    expect(result).toEqual({ outcome: 'notFound', zipStates: ['MA', 'CT'] });
  });

  it.each(['99999', '1007'])('does not find the ZIP code %s', async (zip) => {
    expect(await createLookup().lookup('', zip, 'MA', [])).toEqual({
      outcome: 'notFound',
      zipStates: [],
    });
  });
});

describe('findStates', () => {
  it.each([
    ['01007', ['MA', 'CT']],
    ['99999', []],
    ['010', []],
  ])('gives the states of %s as %j', async (zip, expectedStates) => {
    expect(await createLookup().findStates(zip)).toEqual(expectedStates);
  });
});

describe('table loading', () => {
  it('reads no table before the first call', () => {
    expect(createLookup().readZipTable).not.toHaveBeenCalled();
  });

  it.each([
    ['no shard for a ZIP code with one district', '01001', []],
    ['one shard for a split ZIP code', '01007', [[7]]],
  ])('reads %s', async (_description, zip, expectedCalls) => {
    const { lookup, readStreetShard } = createLookup();

    await lookup('9 Oak St', zip, 'MA', []);

    expect(readStreetShard.mock.calls).toEqual(expectedCalls);
  });

  it('rejects when a shard cannot be read', async () => {
    const { lookup, readStreetShard } = createLookup();
    readStreetShard.mockRejectedValue(new Error('read failed'));

    await expect(lookup('9 Oak St', '01007', 'MA', [])).rejects.toThrow('read failed');
  });

  it('reads a table again after a failed read', async () => {
    const { findStates, readZipTable } = createLookup();
    readZipTable.mockRejectedValueOnce(new Error('read failed'));
    await expect(findStates('01001')).rejects.toThrow('read failed');

    expect(await findStates('01001')).toEqual(['MA']);
  });
});
