import fc from 'fast-check';

import { normalizeStreetName } from './street-name';

describe('normalizeStreetName', () => {
  it.each([
    ['  main   street ', 'MAIN ST'],
    ['Main St.', 'MAIN ST'],
    ['Fifth Avenue', '5 AVE'],
    ['5th Av', '5 AVE'],
    ['Eleventh St', '11 ST'],
    ['West Forty-Second Street', 'W 42 ST'],
    ['Forty Oaks Dr', 'FORTY OAKS DR'],
    ['K St. N.W.', 'K ST NW'],
    ['N.Main St', 'N MAIN ST'],
    ['St.Charles Ave', 'ST CHARLES AVE'],
    ['O’Farrell St', 'OFARRELL ST'],
    ['Cañada Road', 'CANADA RD'],
    ['County Road 12', 'CR 12'],
    ['U.S. Highway 6', 'US HWY 6'],
    ['United States Hwy 6', 'US HWY 6'],
  ])('normalizes "%s" to "%s"', (text, expectedName) => {
    expect(normalizeStreetName(text)).toBe(expectedName);
  });

  it('returns no character that separates the fields of a table', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(normalizeStreetName(text)).toMatch(/^[A-Z0-9 ]*$/);
      }),
      { seed: 6 },
    );
  });
});
