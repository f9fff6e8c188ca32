import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { stringify } from 'yaml';

import { readLegislators } from './read-legislators';
import { withTemporaryDirectory } from '../lib/temporary-directory';

const houseTerm = { type: 'rep', start: '2025-01-03', end: '2027-01-03', state: 'AK', district: 0 };
const senateTerm = { type: 'sen', start: '2027-01-03', end: '2033-01-03', state: 'AK' };

function readMember(overrides: object) {
  const legislator = {
    id: {},
    name: { first: 'Jane', last: 'Doe' },
    terms: [houseTerm],
    ...overrides,
  };
  return withTemporaryDirectory((directory) => {
    const filePath = path.join(directory, 'legislators-current.yaml');
    writeFileSync(filePath, stringify([legislator]));
    return readLegislators(filePath)[0];
  });
}

describe('readLegislators', () => {
  it('reads an at-large seat as district 0', async () => {
    expect(await readMember({})).toMatchObject({ role: 'representative', jurisdiction: 'AK-0' });
  });

  it('reads only the latest term', async () => {
    expect(await readMember({ terms: [houseTerm, senateTerm] })).toMatchObject({
      role: 'senator',
      jurisdiction: 'AK',
      term_start: '2027-01-03',
      term_end: '2033-01-03',
    });
  });

  it.each([
    ['Chuck Roe', 'Chuck Roe (politician)', { first: 'Charles', last: 'Roe' }],
    ['Carlos Pérez', 'Carlos A. Pérez', { first: 'Carlos', last: 'Perez' }],
    ['Nick Roe', 'Nick Roe III', { first: 'Nicholas', last: 'Roe' }],
    ['Jane Doe', 'An unrelated article', { first: 'Jane', last: 'Doe' }],
    ['Hank Roe', undefined, { first: 'Henry', nickname: 'Hank', last: 'Roe' }],
    ['Nicole Doe', undefined, { first: 'Nicole (Nikki)', last: 'Doe' }],
    ['J. D. Roe', undefined, { first: 'J. D.', last: 'Roe' }],
  ])('displays %s when the Wikipedia title is %s', async (expectedName, wikipedia, name) => {
    expect(await readMember({ id: { wikipedia }, name })).toHaveProperty('name', expectedName);
  });

  it('keeps the other given names, initials and nicknames', async () => {
    const name = {
      first: 'Nicole (Nikki)',
      middle: 'Jai',
      last: 'Doe',
      official_full: 'Nicole J. "Cole" Doe',
    };

    expect(await readMember({ name })).toHaveProperty('other_first_names', [
      'Nikki',
      'Jai',
      'J.',
      'Cole',
    ]);
  });

  it('names the entry and the field of an invalid term', async () => {
    await expect(readMember({ terms: [{ ...houseTerm, district: undefined }] })).rejects.toThrow(
      'legislators-current.yaml: legislator 1: terms.0.district',
    );
  });
});
