import { removeOptionalWords } from '@/domain/questions/answer-text';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}']*/gu;
const YEAR_PATTERN = /^\d{4}$/;
const DIGIT_PATTERN = /^\d$/;

/** The first digit of a year says nothing, and that of a one-digit number says everything. */
function getVisibleLength(word: string): number {
  if (YEAR_PATTERN.test(word)) {
    return 2;
  }
  return DIGIT_PATTERN.test(word) ? 0 : 1;
}

/** Keeps the start of each required word: "(The) Civil War" becomes "C____ W__". */
export function createHint(answer: string): string {
  return removeOptionalWords(answer).replace(WORD_PATTERN, (word) =>
    word.slice(0, getVisibleLength(word)).padEnd(word.length, '_'),
  );
}
