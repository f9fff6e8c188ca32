import { deburr } from 'es-toolkit';

/** Periods and apostrophes are removed, so that "us" finds "U.S.". */
export function splitSearchWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/[.'‘’]/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Each query word must begin one of `words`; a number must be whole: "14" finds "14th", not "140". */
export function matchesQuery(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) =>
    /^\d+$/.test(queryWord)
      ? words.some((word) => parseInt(word, 10) === Number(queryWord))
      : words.some((word) => word.startsWith(queryWord)),
  );
}
