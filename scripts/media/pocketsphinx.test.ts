import { parsePocketsphinxPhonemes } from './pocketsphinx';

describe('parsePocketsphinxPhonemes', () => {
  it('reads the timed lines after the hypothesis line', () => {
    expect(
      parsePocketsphinxPhonemes('W AH\nW 0.150 0.380 1.000000\nAH 0.390 0.490 1.000000\n'),
    ).toEqual([
      { symbol: 'w', startSeconds: 0.15, endSeconds: 0.39 },
      { symbol: 'ah', startSeconds: 0.39, endSeconds: 0.5 },
    ]);
  });

  it.each(['SIL', '+NSN+'])('reads %s as a pause', (symbol) => {
    expect(parsePocketsphinxPhonemes(`${symbol} 0.000 0.140 1.000000`)).toMatchObject([
      { symbol: 'pau' },
    ]);
  });
});
