import { applyCorrections } from './apply-corrections';
import type { TermRow } from './source-rows';

function createRow(name: string, termStart: string, asOf: string) {
  return {
    role: 'senator',
    jurisdiction: 'MN',
    name,
    term_start: termStart,
    term_end: '2031-01-03',
    as_of: asOf,
  } as TermRow;
}

const member = createRow('Jane Doe', '2025-01-03', '2026-12-23');
const appointee = createRow('John Roe', '2027-01-10', '2027-01-11');

describe('applyCorrections', () => {
  it('replaces the imported row of the same term', () => {
    const departure = { ...member, term_end: '2027-01-04' };

    expect(applyCorrections([member], [departure])).toEqual([departure]);
  });

  it('adds a member who took office after the import', () => {
    expect(applyCorrections([member], [appointee])).toEqual([member, appointee]);
  });

  it('refuses an added member whom a later import omits', () => {
    expect(() => applyCorrections([{ ...member, as_of: '2027-06-01' }], [appointee])).toThrow(
      'John Roe, senator of MN from 2027-01-10: the import of 2027-06-01 has no such term',
    );
  });

  it('keeps a departure after the import omits the member', () => {
    const departure = { ...member, term_end: '2027-01-04' };

    expect(applyCorrections([appointee], [departure])).toEqual([appointee, departure]);
  });
});
