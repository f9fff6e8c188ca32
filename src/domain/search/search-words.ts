import measureEditDistance from 'damerau-levenshtein';
import { deburr } from 'es-toolkit';

/** Shorter words that differ by one letter are often different words. */
const MIN_MISTYPED_LENGTH = 7;

function matchesWord(word: string, queryWord: string): boolean {
  const canBeMistyped = queryWord.length >= MIN_MISTYPED_LENGTH && word[0] === queryWord[0];
  return (
    word.startsWith(queryWord) ||
    (canBeMistyped && measureEditDistance(word, queryWord).steps === 1)
  );
}

/** Periods and apostrophes are removed, so that "us" finds "U.S.". */
export function splitSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/[.'‘’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Each query word must match one of `words`; a number must be whole: "14" finds "14th", not "140". */
export function matchesQuery(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) =>
    /^\d+$/.test(queryWord)
      ? words.some((word) => parseInt(word, 10) === Number(queryWord))
      : words.some((word) => matchesWord(word, queryWord)),
  );
}
