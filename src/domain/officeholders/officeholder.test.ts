import fc from 'fast-check';

import bundledFeed from '@content/officeholders.json';

import {
  getFeedDate,
  officeholderFeedSchema,
  selectCurrentOfficeholders,
  type Officeholder,
} from './officeholder';

function createRecord(overrides: Partial<Officeholder> = {}): Officeholder {
  return {
    role: 'governor',
    jurisdiction: 'CO',
    name: 'Jane Doe',
    updatedAt: '2026-12-29',
    ...overrides,
  };
}

function listErrors(feed: unknown) {
  return officeholderFeedSchema.safeParse(feed).error?.issues.map(({ message }) => message) ?? [];
}

/** The bundled feed with `records` in place of Colorado's governors and senators. */
function createFeedWith(...records: Officeholder[]) {
  const otherRecords = bundledFeed.filter(
    ({ role, jurisdiction }) => jurisdiction !== 'CO' || role === 'capital',
  );
  return [...otherRecords, ...records];
}

const predecessor = createRecord({ termStart: '2023-01-10', termEnd: '2027-01-12' });
const successor = createRecord({
  name: 'John Roe',
  termStart: '2027-01-12',
  termEnd: '2031-01-14',
});

describe('officeholderFeedSchema', () => {
  it('accepts a record with no term or name forms', () => {
    expect(listErrors(createFeedWith(createRecord()))).toEqual([]);
  });

  it('accepts a term that starts on the day that the previous one ends', () => {
    expect(listErrors(createFeedWith(predecessor, successor))).toEqual([]);
  });

  it('accepts a few vacant seats', () => {
    expect(listErrors(createFeedWith())).toEqual([]);
  });

  it('refuses an empty feed', () => {
    expect(listErrors([])).toContain('president: the count of seats with a record (0) is below 1');
  });

  it('refuses a feed that lacks the House members of a large state', () => {
    const feed = bundledFeed.filter(({ jurisdiction }) => !jurisdiction.startsWith('TX-'));

    expect(listErrors(feed)).toEqual([expect.stringMatching(/^representative: .* is below 425$/)]);
  });

  it('refuses terms that overlap by one day', () => {
    const feed = createFeedWith(predecessor, { ...successor, termStart: '2027-01-11' });

    expect(listErrors(feed)).toEqual([
      'governor of CO: terms overlap: Jane Doe (2023-01-10 to 2027-01-12), John Roe (2027-01-11 to 2031-01-14)',
    ]);
  });

  it.each([
    ['a third senator', ['Jane Doe', 'John Roe', 'Mary Major']],
    ['the same senator twice', ['Jane Doe', 'Jane Doe']],
  ])('refuses %s', (_description, names) => {
    const senators = names.map((name) => createRecord({ role: 'senator', name }));

    expect(listErrors(createFeedWith(...senators))).toEqual([
      expect.stringContaining('senator of CO: terms overlap'),
    ]);
  });

  it.each([
    ['governor', 'DC'],
    ['senator', 'PR'],
    ['representative', 'CO-9'],
    ['representative', 'AK-1'],
    ['speaker', 'CO'],
  ] as const)('refuses a %s of %s', (role, jurisdiction) => {
    expect(listErrors(createFeedWith(createRecord({ role, jurisdiction })))).toEqual([
      expect.stringContaining('no such office exists'),
    ]);
  });

  it('refuses a term that ends before it starts', () => {
    expect(listErrors(createFeedWith({ ...successor, termEnd: '2021-01-14' }))).toEqual([
      expect.stringContaining('termEnd must be later than termStart'),
    ]);
  });

  it('refuses parentheses in a name', () => {
    expect(listErrors(createFeedWith(createRecord({ name: 'Nicole (Nikki) Doe' })))).toEqual([
      'must not contain parentheses, which mark optional words',
    ]);
  });
});

describe('getFeedDate', () => {
  it('returns the latest updatedAt, even of an ended term', () => {
    expect(getFeedDate([{ ...predecessor, updatedAt: '2027-02-01' }, successor])).toBe(
      '2027-02-01',
    );
  });
});

describe('selectCurrentOfficeholders', () => {
  it.each([
    ['2023-01-09', []],
    ['2027-01-11', ['Jane Doe']],
    ['2027-01-12', ['John Roe']],
    ['2031-01-14', []],
  ])('on %s selects %j', (today, expectedNames) => {
    const holders = selectCurrentOfficeholders([predecessor, successor], today);

    expect(holders.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('always selects a record with no term', () => {
    expect(selectCurrentOfficeholders([createRecord()], '2040-01-01')).toHaveLength(1);
  });

  it('selects exactly one holder on any date within consecutive terms', () => {
    const dates = fc.date({
      min: new Date('2023-01-10'),
      max: new Date('2031-01-13'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(dates, (date) => {
        const today = date.toISOString().slice(0, 10);
        expect(selectCurrentOfficeholders([predecessor, successor], today)).toHaveLength(1);
      }),
      { seed: 6 },
    );
  });
});
