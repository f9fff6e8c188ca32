import { countBy, sumBy } from 'es-toolkit';

import { getJurisdictionName, JURISDICTIONS, listDistricts } from './jurisdictions';

describe('JURISDICTIONS', () => {
  it('holds 50 states, D.C. and five territories', () => {
    expect(countBy(JURISDICTIONS, ({ kind }) => kind)).toEqual({
      state: 50,
      district: 1,
      territory: 5,
    });
  });

  it('apportions 435 seats among the states', () => {
    const states = JURISDICTIONS.filter(({ kind }) => kind === 'state');

    expect(sumBy(states, ({ houseSeatCount }) => houseSeatCount)).toBe(435);
  });

  it('is in name order', () => {
    const names = JURISDICTIONS.map(({ name }) => name);

    expect(names).toEqual(names.toSorted(new Intl.Collator('en').compare));
  });
});

describe('getJurisdictionName', () => {
  it('returns the name of a postal code', () => {
    expect(getJurisdictionName('PR')).toBe('Puerto Rico');
  });

  it('returns an unknown code unchanged', () => {
    expect(getJurisdictionName('ZZ')).toBe('ZZ');
  });
});

describe('listDistricts', () => {
  it.each([
    ['NM', ['1', '2', '3']],
    ['AK', ['0']],
    ['DC', ['0']],
    ['ZZ', []],
  ])('lists the districts of %s as %j', (code, expectedDistricts) => {
    expect(listDistricts(code)).toEqual(expectedDistricts);
  });
});
