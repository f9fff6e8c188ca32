import { deburr, range } from 'es-toolkit';
import { toWords, toWordsOrdinal } from 'number-to-words';

import { DIRECTIONS, OTHER_WORDS, PHRASES, STREET_TYPES } from './street-words';

const TENS = range(20, 100, 10);

const ORDINALS = Object.fromEntries(
  [...range(1, 20), ...TENS].map((value) => [toWordsOrdinal(value).toUpperCase(), String(value)]),
);
const TENS_DIGITS = Object.fromEntries(
  TENS.map((value) => [toWords(value).toUpperCase(), String(value / 10)]),
);
const WORDS: Record<string, string> = {
  ...DIRECTIONS,
  ...STREET_TYPES,
  ...OTHER_WORDS,
  ...ORDINALS,
};

const PHRASE_PATTERN = new RegExp(`\\b(?:${Object.keys(PHRASES).join('|')})\\b`, 'g');
const COMPOUND_ORDINAL_PATTERN = new RegExp(
  `\\b(${Object.keys(TENS_DIGITS).join('|')}) ([1-9])\\b`,
  'g',
);

/** A period separates the words of "N.Main" but not the letters of "N.W.". */
function splitWords(text: string): string[] {
  return deburr(text)
    .toUpperCase()
    .replace(/\.(?=[A-Z]\b)|['‘’]/g, '')
    .split(/[^A-Z0-9]+/)
    .filter((word) => word !== '');
}

/** Gives every spelling of a street one form: "West Forty-Second Street" becomes `W 42 ST`. */
export function normalizeStreetName(text: string): string {
  return splitWords(text)
    .map((word) => WORDS[word] ?? word.replace(/^(\d+)(?:ST|ND|RD|TH)$/, '$1'))
    .join(' ')
    .replace(PHRASE_PATTERN, (phrase) => PHRASES[phrase] ?? phrase)
    .replace(
      COMPOUND_ORDINAL_PATTERN,
      (_, tens: string, units: string) => `${TENS_DIGITS[tens]}${units}`,
    );
}
