import { selectByOffice, selectCurrentOfficeholders } from '@/domain/officeholders/officeholder';

import { buildFeed } from './build-feed';
import { listVacancies } from './list-vacancies';
import { readSourceRows, type SourceRows, type TermRow } from './source-rows';
import { SOURCE_DIRECTORY } from '../lib/content-paths';

const sourceRows = readSourceRows(SOURCE_DIRECTORY);

const senator: TermRow = {
  role: 'senator',
  jurisdiction: 'CO',
  name: 'Jane Doe Roe',
  surname: 'Doe Roe',
  other_first_names: ['Janet'],
  term_start: '2025-01-03',
  term_end: '2031-01-03',
  source: 'senate.gov',
  as_of: '2026-12-23',
};

/** Builds the feed with `rows` in place of Colorado's governors and senators. */
function buildFeedWith({
  governors = [],
  congress = [],
  congressCorrections = [],
}: Partial<SourceRows>) {
  const isOutsideColorado = (row: TermRow) => row.jurisdiction !== 'CO';
  return buildFeed({
    ...sourceRows,
    governors: [...sourceRows.governors.filter(isOutsideColorado), ...governors],
    congress: [...sourceRows.congress.filter(isOutsideColorado), ...congress],
    congressCorrections: [...sourceRows.congressCorrections, ...congressCorrections],
  });
}

describe('buildFeed', () => {
  it('gives a person a term and name forms', () => {
    expect(selectByOffice(buildFeedWith({ congress: [senator] }), 'senator', 'CO')).toEqual([
      {
        role: 'senator',
        jurisdiction: 'CO',
        name: 'Jane Doe Roe',
        updatedAt: '2026-12-23',
        termStart: '2025-01-03',
        termEnd: '2031-01-03',
        firstNames: ['Jane', 'Janet'],
        surnames: ['Doe Roe', 'Doe', 'Roe'],
      },
    ]);
  });

  it("gives the President's party the President's term", () => {
    const currentOfficeholders = selectCurrentOfficeholders(buildFeed(sourceRows), '2027-01-09');

    expect(selectByOffice(currentOfficeholders, 'presidentParty', 'US')).toMatchObject([
      { name: 'Republican', termStart: '2025-01-20', termEnd: '2029-01-20' },
    ]);
  });

  it('leaves a seat vacant from the date on which a correction ends its term', () => {
    const congress = [senator, { ...senator, name: 'John Major', surname: 'Major' }];
    const feed = buildFeedWith({
      congress,
      congressCorrections: [{ ...senator, term_end: '2027-01-04' }],
    });

    expect(listVacancies(selectCurrentOfficeholders(feed, '2027-01-03'))).not.toContain(
      'senator of CO',
    );
    expect(listVacancies(selectCurrentOfficeholders(feed, '2027-01-04'))).toContain(
      'senator of CO',
    );
  });

  it('refuses a correction whose term_start does not match the imported term', () => {
    const correction = { ...senator, term_start: '2025-01-04', term_end: '2026-01-01' };

    expect(() => buildFeedWith({ congress: [senator], congressCorrections: [correction] })).toThrow(
      'senator of CO: terms overlap',
    );
  });

  it('refuses a governor who is still a senator', () => {
    const governor: TermRow = { ...senator, role: 'governor', term_start: '2027-01-12' };

    expect(() => buildFeedWith({ congress: [senator], governors: [governor] })).toThrow(
      'Jane Doe Roe is governor of CO from 2027-01-12 and senator until 2031-01-03',
    );
  });
});
