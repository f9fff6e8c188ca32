import { z } from 'zod';

import { parseCsv } from './read-csv-file';

const rowSchema = z.object({ name: z.string(), as_of: z.iso.date('expected a date') });

function parseRows(text: string) {
  return parseCsv(text, rowSchema, 'rows.csv');
}

describe('parseCsv', () => {
  it.each([
    ['commas', 'name,as_of\nJane,2027-01-04\n'],
    ['semicolons', 'name;as_of\nJane;2027-01-04'],
    ['tabs', 'name\tnote\tas_of\nJane\t\t2027-01-04'],
    ['mixed line endings', 'name,as_of\r\nJane,2027-01-04\n\r'],
    ['empty rows', '\nname,as_of\n,\n\nJane,2027-01-04\n , \n'],
    ['spaces around values', 'name, as_of\n Jane , 2027-01-04 '],
    ['capitalized and reordered columns', 'As Of,NAME\n2027-01-04,Jane'],
    ['delimiters in a final note', 'name,as_of,note\nJane,2027-01-04,one; two, three'],
    ['a missing final note', 'name,as_of,note\nJane,2027-01-04'],
  ])('reads a file with %s', (_description, text) => {
    expect(parseRows(text)).toEqual([{ name: 'Jane', as_of: '2027-01-04' }]);
  });

  it('names the file, line, column and value of an invalid cell', () => {
    expect(() => parseRows('name,as_of\n\nJane,1/4/2027')).toThrow(
      'rows.csv: line 3: as_of ("1/4/2027"): expected a date',
    );
  });

  it.each([
    ['missing', 'name'],
    ['repeated', 'name,as_of,as_of'],
  ])('names a %s column', (_description, header) => {
    expect(() => parseRows(header)).toThrow(
      'rows.csv: the first row must name each of these columns once: as_of;',
    );
  });

  it('reports an unclosed quote', () => {
    expect(() => parseRows('name,as_of\n"Jane,2027-01-04')).toThrow('rows.csv: Quote Not Closed');
  });

  it('refuses an empty file', () => {
    expect(() => parseRows('\n')).toThrow('rows.csv: the file is empty');
  });
});
