import { buildTables } from './build-tables';

const area = { zip: '01007', state: 'MA' };
const rangeRow = {
  ...area,
  street: 'OAK ST',
  district: '1',
  parity: 'O',
  from_number: 1,
  to_number: 9,
} as const;

/** Each table row as `fileName: line`, for a ZIP code with `districts`. */
function listTableLines(districts: string[]) {
  const zctaRows = districts.map((district) => ({ ...area, district, population: 100 }));
  return buildTables({ zctaRows, nonZctaRows: [], rangeRows: [rangeRow] }).flatMap(
    ({ fileName, text }) => {
      const [, ...lines] = text.trim().split('\n');
      return lines.map((line) => `${fileName}: ${line}`);
    },
  );
}

describe('buildTables', () => {
  it('puts the streets of a split ZIP code in the shard of its last digit', () => {
    expect(listTableLines(['1', '2'])).toEqual([
      'zips.txt: 01007|MA=1,2',
      'streets-7.txt: 01007 MA|OAK ST=1 O 1 9',
    ]);
  });

  it('omits the streets of a ZIP code with one district', () => {
    expect(listTableLines(['1'])).toEqual(['zips.txt: 01007|MA=1']);
  });
});
