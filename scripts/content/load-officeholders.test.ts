import { appendFileSync, cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readPublishedFeed } from '@test/test-content';

import { loadOfficeholders } from './load-officeholders';
import { PUBLIC_DIRECTORY, SOURCE_DIRECTORY } from '../lib/content-paths';
import { withTemporaryDirectory } from '../lib/temporary-directory';
import { getSourcePath } from '../officeholders/source-rows';

/** Loads a copy of the source files with `line` appended to national-offices.csv. */
function loadWithNationalRow(line: string) {
  return withTemporaryDirectory((directory) => {
    cpSync(getSourcePath(SOURCE_DIRECTORY, '.'), getSourcePath(directory, '.'), {
      recursive: true,
    });
    appendFileSync(getSourcePath(directory, 'national-offices.csv'), `\n${line}`);
    return loadOfficeholders(directory, directory);
  });
}

describe('loadOfficeholders', () => {
  it('builds the bundled feed from the source files', () => {
    expect(loadOfficeholders(SOURCE_DIRECTORY, PUBLIC_DIRECTORY)).toEqual(readPublishedFeed());
  });

  it('reads a row with any capitalization and spacing', async () => {
    const feed = await loadWithNationalRow(
      'Vice President, us ,Jane  Doe,Doe,Janet | Jan,,2001-01-20,2005-01-20,senate.gov,2005-01-20',
    );

    expect(feed.find(({ name }) => name === 'Jane Doe')).toMatchObject({
      role: 'vicePresident',
      jurisdiction: 'US',
      firstNames: ['Jane', 'Janet', 'Jan'],
    });
  });

  it.each([
    ['term_end', 'speaker,US,Jane Doe,Doe,,,2001-01-03,,house.gov,2001-01-03'],
    ['source', 'speaker,US,Jane Doe,Doe,,,2001-01-03,2003-01-03,,2001-01-03'],
    ['party', 'president,US,Jane Doe,Doe,,,2001-01-20,2005-01-20,usa.gov,2001-01-20'],
  ])('refuses a row with no %s', async (column, line) => {
    await expect(loadWithNationalRow(line)).rejects.toThrow(`${column} (""): must not be empty`);
  });

  it('refuses a surname that is left over from another name', async () => {
    await expect(
      loadWithNationalRow('speaker,US,Jane Doe,Roe,,,2001-01-03,2003-01-03,house.gov,2001-01-03'),
    ).rejects.toThrow('surname ("Roe"): must be the last words of name');
  });

  it('refuses a feed that is older than the one it replaces', async () => {
    const result = withTemporaryDirectory((publicDirectory) => {
      writeFileSync(
        path.join(publicDirectory, 'officeholders.json'),
        '[{"updatedAt":"2099-01-01"}]',
      );
      return loadOfficeholders(SOURCE_DIRECTORY, publicDirectory);
    });

    await expect(result).rejects.toThrow('(2099-01-01), so phones would ignore the new feed');
  });
});
