import fc from 'fast-check';

import { parseStreetAddress } from './street-address';

describe('parseStreetAddress', () => {
  it.each([
    '12 Main St',
    '  12   MAIN  street ',
    '12, Main St.',
    '12B Main St',
    '12-B Main St',
    '12 1/2 Main St',
    '12½ Main St',
    '１２ Main St',
    '#12 Main St',
    'No. 12 Main St',
    '12 Main St Apt 4B',
    '12 Main St, apt. B',
    '12 Main St Apt4',
    '12 Main St #4',
    '12 Main St Unit #B-12',
    '12 Main St Suite 200',
    '12 Main St 2nd floor',
    '12 Main St Bldg 3 Apt 4',
    'Apt 4, 12 Main St',
    '#4, 12 Main St',
    '12 Main St, Springfield, MA 01103',
  ])('reads "%s" as 12 MAIN ST', (text) => {
    expect(parseStreetAddress(text)).toEqual({ houseNumber: 12, streetName: 'MAIN ST' });
  });

  it.each([
    ['350 5th Ave', 350, '5 AVE'],
    ['12 N Main St', 12, 'N MAIN ST'],
    ['8 Stem Ln', 8, 'STEM LN'],
    ['8 Unity Rd', 8, 'UNITY RD'],
    ['450 E 200 S', 450, 'E 200 S'],
    ['5th Ave', null, '5 AVE'],
    ['Main St', null, 'MAIN ST'],
    ['37-12 75th St', null, '75 ST'],
    ['12', 12, ''],
    ['', null, ''],
  ])('reads "%s" as number %s of "%s"', (text, houseNumber, streetName) => {
    expect(parseStreetAddress(text)).toEqual({ houseNumber, streetName });
  });

  it('ignores any text after the comma that ends the street', () => {
    fc.assert(
      fc.property(fc.nat(99_999), fc.string(), (houseNumber, text) => {
        const address = parseStreetAddress(`${houseNumber} Oak Lane,${text}`);
        expect(address).toEqual({ houseNumber, streetName: 'OAK LN' });
      }),
      { seed: 6 },
    );
  });
});
