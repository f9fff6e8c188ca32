import fc from 'fast-check';

import { findTableEntries, formatTable } from './lookup-table';

const entries = [{ name: 'MA', values: ['1', '2'] }];
const tableText = formatTable([{ key: '01007', entries }]);

describe('findTableEntries', () => {
  it('returns the entries that formatTable wrote for each key', () => {
    const texts = fc.stringMatching(/^[A-Z0-9]{1,3}$/);
    const entryLists = fc.array(
      fc.record({ name: texts, values: fc.array(texts, { minLength: 1 }) }),
      { minLength: 1 },
    );
    const rowLists = fc.uniqueArray(fc.record({ key: texts, entries: entryLists }), {
      selector: ({ key }) => key,
    });

    fc.assert(
      fc.property(rowLists, (rows) => {
        const text = formatTable(rows);
        expect(rows.map(({ key }) => ({ key, entries: findTableEntries(text, key) }))).toEqual(
          rows,
        );
      }),
      { seed: 6, numRuns: 30 },
    );
  });

  it.each(['0100', '1007'])('does not match the partial key %s', (key) => {
    expect(findTableEntries(tableText, key)).toEqual([]);
  });

  it('reads a table with CRLF line endings', () => {
    expect(findTableEntries(tableText.replaceAll('\n', '\r\n'), '01007')).toEqual(entries);
  });

  it.each([
    ['an empty file', ''],
    ['an error page', '<!DOCTYPE html>\n'],
    ['a table that ends within a line', tableText.slice(0, -3)],
  ])('throws for %s', (_description, text) => {
    expect(() => findTableEntries(text, '01007')).toThrow('is not a complete lookup table');
  });
});
