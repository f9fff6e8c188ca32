import type { Role } from '@/domain/questions/question';
import { readPublishedFeed } from '@test/test-content';

import { JURISDICTIONS, listDistricts } from './jurisdictions';
import { officeholderFeedSchema, selectCurrentOfficeholders } from './officeholder';
import { resolveRole } from './resolve-question';

const FIRST_DAY_OF_CONGRESS = '2027-01-03';

const feed = officeholderFeedSchema.parse(readPublishedFeed());

function listAnswers(role: Role, state: string, date: string, district: string | null = null) {
  const currentOfficeholders = selectCurrentOfficeholders(feed, date);
  return resolveRole(role, { state, district }, currentOfficeholders).dynamicAnswers;
}

describe.each(JURISDICTIONS)('the bundled feed in $name', ({ code, kind }) => {
  const expectedKinds = {
    state: { governor: 'person', senator: 'person', capital: 'term' },
    territory: { governor: 'person', senator: 'noOffice', capital: 'term' },
    district: { governor: 'noOffice', senator: 'noOffice', capital: 'noOffice' },
  }[kind];

  it.each(['governor', 'senator', 'capital'] as const)('answers the %s question', (role) => {
    expect(listAnswers(role, code, FIRST_DAY_OF_CONGRESS)[0].kind).toBe(expectedKinds[role]);
  });

  it('answers with each of its House members in one district', () => {
    const members = selectCurrentOfficeholders(feed, FIRST_DAY_OF_CONGRESS).filter(
      ({ jurisdiction }) => jurisdiction.startsWith(`${code}-`),
    );

    const names = listDistricts(code)
      .flatMap((district) => listAnswers('representative', code, FIRST_DAY_OF_CONGRESS, district))
      .filter((answer) => answer.kind === 'person')
      .map(({ text }) => text);

    expect(names.sort()).toEqual(members.map(({ name }) => name).sort());
  });
});

describe('the bundled feed', () => {
  it.each([
    ['CO', '2027-01-11', ['Jared Polis']],
    ['CO', '2027-01-12', ['Phil Weiser']],
    ['GA', '2027-01-10', ['Brian Kemp']],
    ['GA', '2027-01-11', []],
    ['GA', '2027-01-12', ['Keisha Lance Bottoms']],
    ['TN', '2027-01-15', []],
    ['TN', '2027-01-16', ['Marsha Blackburn']],
  ])('gives the governor of %s on %s as %j', (state, date, expectedNames) => {
    expect(listAnswers('governor', state, date).map(({ text }) => text)).toEqual(expectedNames);
  });

  it.each([
    ['Mike Johnson', 'speaker', '2027-01-03', 'LA'],
    ['Amy Klobuchar', 'senator', '2027-01-04', 'MN'],
    ['Marsha Blackburn', 'senator', '2027-01-16', 'TN'],
    ['Lourdes Leon Guerrero', 'governor', '2027-01-04', 'GU'],
    ['Albert Bryan', 'governor', '2027-01-04', 'VI'],
    ['David Apatang', 'governor', '2027-01-11', 'MP'],
  ] as const)('does not teach %s as %s on %s', (name, role, date, state) => {
    expect(listAnswers(role, state, date).map(({ text }) => text)).not.toContain(name);
  });

  it('ends every elected term, for a phone that never refreshes', () => {
    const roles = selectCurrentOfficeholders(feed, '2099-01-01').map(({ role }) => role);

    expect(new Set(roles)).toEqual(new Set(['capital', 'chiefJustice']));
  });
});
