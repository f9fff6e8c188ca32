import fc from 'fast-check';
import { toWords } from 'number-to-words';

import { normalizeText } from './normalize-words';

describe('normalizeText', () => {
  it.each([
    ['The President’s Cabinet', 'president cabinet'],
    ['Colón', 'colon'],
    ['um, I think, Congress', 'congress'],
    ["didn't", 'do not'],
    ['U.S.', 'america'],
    ['Washington, D.C.', 'washington dc'],
    ['27', 'twenty-seven'],
    ['22nd', 'twenty-two'],
    ['1st', 'first'],
    ['XIV', 'fourteen'],
    ['WW2', 'world war two'],
    ['World War I', 'world war one'],
    ['9/11', 'september eleven'],
    ['4/15', 'april fifteen'],
    ['18-26', 'eighteen twenty-six'],
    ['too years', 'two years'],
    ['too powerful', 'too powerful'],
    ['vice vice president', 'vice president'],
  ])('normalizes %s to %s', (text, expectedText) => {
    expect(normalizeText(text).join(' ')).toBe(expectedText);
  });

  it.each(['435', 'four hundred and thirty-five', 'four thirty five', 'four three five'])(
    'reads %s as one number',
    (text) => {
      expect(normalizeText(text)).toEqual(['four-hundred-thirty-five']);
    },
  );

  it.each(['1776', '1,776', '17 76', 'seventeen seventy-six'])('reads %s as one year', (text) => {
    expect(normalizeText(text)).toEqual(['one-thousand-seven-hundred-seventy-six']);
  });

  it('gives a number the same form in digits and in words', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 9999 }), (value) => {
        expect(normalizeText(toWords(value).replace(',', ''))).toEqual(
          normalizeText(String(value)),
        );
      }),
      { seed: 1787 },
    );
  });
});
