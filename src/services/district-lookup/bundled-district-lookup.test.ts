import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

const fileNames = readdirSync('assets/districts');

// As in Metro, each asset module is a number.
for (const [assetModule, fileName] of fileNames.entries()) {
  jest.doMock(`@assets/districts/${fileName}`, () => assetModule);
}
const { createBundledDistrictLookup } = jest.requireActual('./bundled-district-lookup');

const { lookup } = createBundledDistrictLookup((assetModule: number) =>
  readFile(`assets/districts/${fileNames[assetModule]}`, 'utf8'),
);

describe('createBundledDistrictLookup', () => {
  it.each([
    ['5 Avery Brook Road', '01370', 'MA', '1'],
    ['5 Alice Avenue', '02081', 'MA', '8'],
    ['5 Third Avenue', '01082', 'MA', '1'],
    ['5 Acorn Street', '02903', 'RI', '2'],
    ['650 Adams Street', '02124', 'MA', '8'],
    ['5 Adrian Street', '02125', 'MA', '7'],
    ['5 Bates Road', '01026', 'MA', '1'],
    ['5 Alden Avenue', '01007', 'MA', '1'],
    ['5 Abbey Street', '02368', 'MA', '7'],
    ['5 Avery Road', '01339', 'MA', '2'],
  ])('resolves %s from the shard of %s', async (street, zip, state, district) => {
    expect(await lookup(street, zip, state, [])).toMatchObject({ outcome: 'found', district });
  });

  it.each([
    ['DC', '20001'],
    ['AS', '96799'],
    ['GU', '96910'],
    ['MP', '96950'],
    ['PR', '00901'],
    ['VI', '00802'],
  ])('finds the non-voting seat of %s', async (state, zip) => {
    expect(await lookup('', zip, state, [])).toMatchObject({ outcome: 'found', district: '0' });
  });
});
