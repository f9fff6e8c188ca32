import { areHomophones } from './are-homophones';

describe('areHomophones', () => {
  it.each([
    ['kane', 'kaine'],
    ['reid', 'reed'],
    ['leigh', 'lee'],
    ['crews', 'cruz'],
  ])('is true for %s and %s', (first, second) => {
    expect(areHomophones(first, second)).toBe(true);
  });

  it.each([
    ['consonant', 'warren', 'warner'],
    ['first vowel', 'jensen', 'johnson'],
    ['syllable count', 'moran', 'moreno'],
  ])('is false for another %s: %s and %s', (_difference, first, second) => {
    expect(areHomophones(first, second)).toBe(false);
  });
});
