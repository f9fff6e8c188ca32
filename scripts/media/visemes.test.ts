import { parseFlitePhonemes } from './flite';
import { selectViseme } from './visemes';

describe('selectViseme', () => {
  it.each([
    ['pau', 'rest'],
    ['b', 'mbp'],
    ['v', 'fv'],
    ['aa', 'aa'],
    ['w', 'oo'],
  ])('shows the phoneme %s as %s', (symbol, expectedViseme) => {
    expect(selectViseme(parseFlitePhonemes(`${symbol}:0.2`), 0, 0.04)).toBe(expectedViseme);
  });

  it('passes through both shapes of a diphthong', () => {
    const phonemes = parseFlitePhonemes('ay:0.2');

    expect([selectViseme(phonemes, 0, 0.04), selectViseme(phonemes, 0.12, 0.16)]).toEqual([
      'aa',
      'ee',
    ]);
  });

  it('closes the lips for a consonant that is shorter than the frame', () => {
    expect(selectViseme(parseFlitePhonemes('aa:0.01 b:0.02 aa:0.2'), 0, 0.04)).toBe('mbp');
  });

  it('rests after the last phoneme', () => {
    expect(selectViseme(parseFlitePhonemes('aa:0.2'), 0.2, 0.24)).toBe('rest');
  });
});
