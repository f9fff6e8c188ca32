import { buildZipAreas } from './build-zip-areas';

const zip = '87001';

function createZctaRow(state: string, district: string, population: number) {
  return { zip, state, district, population };
}

describe('buildZipAreas', () => {
  it.each([
    ['orders districts by population', [10, 900], ['2', '1']],
    ['ignores an unpopulated district beside a populated one', [0, 1], ['2']],
    ['keeps every district of an unpopulated ZIP code', [0, 0], ['1', '2']],
  ])('%s', (_description, populations, districts) => {
    const rows = populations.map((population, index) =>
      createZctaRow('NM', String(index + 1), population),
    );

    expect(buildZipAreas(rows, [])[zip]).toEqual([{ state: 'NM', districts }]);
  });

  it('orders states by their total population', () => {
    const rows = [
      createZctaRow('AZ', '2', 50),
      createZctaRow('NM', '1', 30),
      createZctaRow('NM', '2', 30),
    ];

    expect(buildZipAreas(rows, [])[zip].map(({ state }) => state)).toEqual(['NM', 'AZ']);
  });

  it.each([
    ['2', ['2', '1', '3']],
    [null, ['1', '2', '3']],
  ])('lists the whole state for the estimate %s, as %j', (district, districts) => {
    expect(buildZipAreas([], [{ zip, state: 'NM', district }])[zip]).toEqual([
      { state: 'NM', districts },
    ]);
  });
});
