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

/** Each query word must begin one of `words`; a number must equal one. */
export function matchesQuery(words: string[], queryWords: string[]): boolean {
  return queryWords.every((queryWord) =>
    /^\d+$/.test(queryWord)
      ? words.includes(queryWord)
      : words.some((word) => word.startsWith(queryWord)),
  );
}
