import { removeOptionalWords } from '@/domain/questions/answer-text';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}']*/gu;

/** Keeps the first character of each required word: "(The) Civil War" becomes "C____ W__". */
export function createHint(answer: string): string {
  return removeOptionalWords(answer).replace(WORD_PATTERN, (word) =>
    word.charAt(0).padEnd(word.length, '_'),
  );
}
