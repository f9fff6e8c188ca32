import { cpSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { JURISDICTIONS, listDistricts } from '@/domain/officeholders/jurisdictions';

import { importCongress } from './import-congress';
import { getSourcePath, readSourceRows } from './source-rows';

const HEADER = 'role,jurisdiction,name,surname,other_first_names,term_start,term_end,source,as_of';

let directory: string;

function createLegislator(last: string, term: object) {
  return {
    id: {},
    name: { first: 'Jane', last },
    terms: [{ start: '2027-01-03', end: '2029-01-03', ...term }],
  };
}

const fullCongress = JURISDICTIONS.flatMap(({ code: state, kind }) => [
  ...listDistricts(state).map((district) =>
    createLegislator('Doe', { type: 'rep', state, district: Number(district) }),
  ),
  ...(kind === 'state' ? ['Roe', 'Poe'] : []).map((last) =>
    createLegislator(last, { type: 'sen', state }),
  ),
]);

/** Imports an upstream file that was modified on 2027-03-01. */
function importLegislators(legislators: object[], asOf?: string) {
  const filePath = path.join(directory, 'legislators-current.yaml');
  const modifiedAt = new Date('2027-03-01T12:00');
  writeFileSync(filePath, JSON.stringify(legislators));
  utimesSync(filePath, modifiedAt, modifiedAt);
  importCongress(directory, directory, asOf);
  return readSourceRows(directory).congress;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'import-congress-'));
  cpSync('content/source/officeholders', path.join(directory, 'officeholders'), {
    recursive: true,
  });
  writeFileSync(getSourcePath(directory, 'congress-corrections.csv'), HEADER);
  importLegislators(fullCongress, '2027-02-01');
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('importCongress', () => {
  it('removes a member whom the upstream file no longer lists', () => {
    expect(importLegislators(fullCongress.slice(1))).toHaveLength(540);
  });

  it('dates a changed Congress by the upstream file', () => {
    expect(importLegislators(fullCongress.slice(1))[0].as_of).toBe('2027-03-01');
  });

  it('keeps the date of an unchanged Congress', () => {
    expect(importLegislators(fullCongress)[0].as_of).toBe('2027-02-01');
  });

  it('dates an unchanged Congress by asOf', () => {
    expect(importLegislators(fullCongress, '2027-02-15')[0].as_of).toBe('2027-02-15');
  });

  it('leaves congress.csv unchanged when the upstream file is short', () => {
    expect(() => importLegislators(fullCongress.slice(0, 300))).toThrow('is below 425');

    expect(readSourceRows(directory).congress).toHaveLength(541);
  });
});
