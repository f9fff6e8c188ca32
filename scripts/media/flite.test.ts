import { parseFlitePhonemes } from './flite';

describe('parseFlitePhonemes', () => {
  it('starts each phoneme at the end of the previous one', () => {
    expect(parseFlitePhonemes('pau:0.188 w:0.355 ah:0.481 \n')).toEqual([
      { symbol: 'pau', startSeconds: 0, endSeconds: 0.188 },
      { symbol: 'w', startSeconds: 0.188, endSeconds: 0.355 },
      { symbol: 'ah', startSeconds: 0.355, endSeconds: 0.481 },
    ]);
  });
});
