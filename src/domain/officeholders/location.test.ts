import { createLocation, formatResidence, locationSchema } from './location';
import type { Officeholder } from './officeholder';

const updatedAt = '2026-12-29';
const officeholders: Officeholder[] = [
  { role: 'representative', jurisdiction: 'CA-7', name: 'Rita Reyes', updatedAt },
  { role: 'senator', jurisdiction: 'CA', name: 'Sam Stone', updatedAt },
  { role: 'governor', jurisdiction: 'CA', name: 'Gina Gold', updatedAt },
  { role: 'capital', jurisdiction: 'CA', name: 'Sacramento', updatedAt },
];

describe('createLocation', () => {
  it('records the names at the residence', () => {
    expect(createLocation({ state: 'CA', district: '7' }, officeholders, 1000)).toEqual({
      state: 'CA',
      district: '7',
      representativeName: 'Rita Reyes',
      senators: ['Sam Stone'],
      governor: 'Gina Gold',
      capital: 'Sacramento',
      savedAt: 1000,
    });
  });

  it('records no representative when the user is not sure of the district', () => {
    const location = createLocation({ state: 'CA', district: null }, officeholders, 1000);

    expect(location).toMatchObject({ district: null, representativeName: null });
  });

  it('fills in the district of a state with one House seat', () => {
    expect(createLocation({ state: 'AK', district: null }, [], 1000).district).toBe('0');
  });
});

describe('locationSchema', () => {
  const location = createLocation({ state: 'GU', district: '0' }, [], 1000);

  it('accepts a location with no known names', () => {
    expect(locationSchema.parse(location)).toEqual(location);
  });

  it('refuses an unknown state', () => {
    expect(locationSchema.safeParse({ ...location, state: 'ZZ' }).success).toBe(false);
  });
});

describe('formatResidence', () => {
  it.each([
    ['CA', '7', 'California, District 7'],
    ['CA', null, 'California'],
    ['AK', '0', 'Alaska'],
    ['DC', '0', 'District of Columbia'],
    ['GU', '0', 'Guam'],
  ])('formats %s, district %s as "%s"', (state, district, expectedText) => {
    expect(formatResidence({ state, district })).toBe(expectedText);
  });
});
