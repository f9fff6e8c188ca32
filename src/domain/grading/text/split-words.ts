import { deburr } from 'es-toolkit';

import type { TextSpan } from '../grading-result';

export interface Word extends TextSpan {
  /** Lower case, without accents, apostrophes or a possessive ending. */
  text: string;
  followsPunctuation: boolean;
  isNumber?: boolean;
}

const MONTHS =
  'january february march april may june july august september october november december';

const NUMERIC_DATE = String.raw`(0?[1-9]|1[0-2])(?:/|[-.](?=\d\d?[-.]\d{4}))(\d\d?)(?!\d)`;
const NUMBER = String.raw`\d{1,9}(?:,\d{3}(?!\d))?(?:(?:st|nd|rd|th|s)\b)?`;
const LETTERS = String.raw`[a-zA-Z\u00c0-\u1fff\u3040-\ud7ff]+`;
const APOSTROPHE = "['‘’`´]";
const WORD_PATTERN = new RegExp(
  `${NUMERIC_DATE}|${NUMBER}|${LETTERS}(?:${APOSTROPHE}${LETTERS})*`,
  'gi',
);
const APOSTROPHE_PATTERN = new RegExp(`${APOSTROPHE}(s$)?`, 'g');
const PUNCTUATION_PATTERN = /[,.;:!?()\n…–—]| - /;
const ABBREVIATION_PATTERN = /^([a-z]|mr|mrs|ms|dr|jr|st|ft|sen|rep|gov|sec)$/;
const DIGIT_PATTERN = /^\d/;

function isPunctuation(separator: string, previousText: string): boolean {
  if (separator === ' ') {
    return false;
  }
  if (separator.trim() === '.') {
    return !ABBREVIATION_PATTERN.test(previousText);
  }
  // A hyphen joins "twenty-six" but separates "18-26".
  return separator === '-' ? DIGIT_PATTERN.test(previousText) : PUNCTUATION_PATTERN.test(separator);
}

/** Splits `text` into words that keep their offsets. A date such as 7/4 becomes "july", "4". */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    const [source, month, day] = match;
    const span = { start: match.index, end: match.index + source.length };
    const previous = words.at(-1);
    const followsPunctuation =
      previous !== undefined && isPunctuation(text.slice(previous.end, span.start), previous.text);
    const monthName = month && MONTHS.split(' ')[Number(month) - 1];
    if (monthName && day) {
      words.push({ ...span, text: monthName, followsPunctuation });
      words.push({ ...span, text: day, followsPunctuation: false });
    } else {
      const plainText = deburr(source.toLowerCase()).replace(APOSTROPHE_PATTERN, '');
      words.push({ ...span, text: plainText, followsPunctuation });
    }
  }
  return words;
}
