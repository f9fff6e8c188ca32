import { once, range } from 'es-toolkit';
import { toWords, toWordsOrdinal } from 'number-to-words';

import type { Word } from './split-words';
import { createWordSet, isFunctionWord } from './word-classes';

export interface Numeral {
  value: number;
  isOrdinal: boolean;
}

const DIGITS_PATTERN = /^([\d,]+)(st|nd|rd|th)?s?$/;

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_NUMERALS = ['', 'x', 'xx'].flatMap((tens) => ROMAN_UNITS.map((units) => tens + units));

/** Words that a recognizer writes for a spoken number. */
const NUMBER_HOMOPHONES = new Map(
  Object.entries({
    to: 2,
    too: 2,
    tree: 3,
    for: 4,
    fore: 4,
    forth: 4,
    fife: 5,
    sex: 6,
    sick: 6,
    sicks: 6,
    seeks: 6,
    ate: 8,
    nein: 9,
  }),
);
const WORDS_AFTER_NUMBER = createWordSet('year years hundred senators');
const WORDS_BEFORE_NUMBER = createWordSet(
  'is it has gets maybe july number twenty thirty seventy eighty',
);

export const getNumeralsByWord = once(() => {
  const numerals = new Map<string, Numeral>();
  for (const value of [...range(20), ...range(20, 101, 10), 1000]) {
    numerals.set(toWords(value).replace('one ', ''), { value, isOrdinal: false });
    numerals.set(toWordsOrdinal(value).replace('one ', ''), { value, isOrdinal: true });
  }
  return numerals.set('hundreds', { value: 100, isOrdinal: false });
});

export function isNumberHomophone(text: string): boolean {
  return NUMBER_HOMOPHONES.has(text);
}

/** True for "for years", "July for" and a lone "for"; false for "elected for how long". */
function isNumberPosition(words: Word[], index: number): boolean {
  const nextWord = words[index + 1];
  const previousWord = words[index - 1];
  if (!nextWord) {
    return !previousWord || WORDS_BEFORE_NUMBER.has(previousWord.text);
  }
  const isInJulyDate = previousWord?.text === 'july' || words[index + 2]?.text === 'july';
  return isInJulyDate || WORDS_AFTER_NUMBER.has(nextWord.text);
}

/** Covers the wars and the amendments. A single letter is a pronoun or an initial. */
export function readRomanNumeral(text: string): Numeral | null {
  const value = ROMAN_NUMERALS.indexOf(text);
  return text.length > 1 && value > 0 ? { value, isOrdinal: false } : null;
}

/** Reads the word at `index` as digits, a number word, a Roman numeral or a homophone. */
export function readNumeral(words: Word[], index: number): Numeral | null {
  const text = words[index]?.text ?? '';
  const [, digits, ordinalSuffix] = DIGITS_PATTERN.exec(text) ?? [];
  if (digits) {
    return { value: Number(digits.replace(',', '')), isOrdinal: ordinalSuffix !== undefined };
  }
  const homophoneValue = NUMBER_HOMOPHONES.get(text);
  if (homophoneValue && (!isFunctionWord(text) || isNumberPosition(words, index))) {
    return { value: homophoneValue, isOrdinal: false };
  }
  return getNumeralsByWord().get(text) ?? readRomanNumeral(text);
}
