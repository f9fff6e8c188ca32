import measureEditDistance from 'damerau-levenshtein';

import { areOpposites } from './are-opposites';

const SHORT_WORD_LENGTH = 3;
const LONG_WORD_LENGTH = 8;

/** A quick filter before the edit distance, which is slow. */
function haveSimilarStart(typed: string, word: string): boolean {
  const isSwapped = typed[0] === word[1] && typed[1] === word[0];
  return typed[0] === word[0] || isSwapped || typed.endsWith(word.slice(1));
}

function getMaxTypoCount(typed: string, word: string): number {
  const hasSameInitial = typed[0] === word[0];
  const length = Math.max(typed.length, word.length);
  if (length <= SHORT_WORD_LENGTH) {
    return hasSameInitial && Math.min(typed.length, word.length) === SHORT_WORD_LENGTH ? 1 : 0;
  }
  return hasSameInitial && length >= LONG_WORD_LENGTH ? 2 : 1;
}

/** The number of typing errors that turn `word` into `typed`; null when there are too many. */
export function countTypos(typed: string, word: string): number | null {
  if (!haveSimilarStart(typed, word)) {
    return null;
  }
  const maxTypoCount = getMaxTypoCount(typed, word);
  if (Math.abs(typed.length - word.length) > maxTypoCount) {
    return null;
  }
  const { steps } = measureEditDistance(typed, word);
  return steps <= maxTypoCount && !areOpposites(typed, word) ? steps : null;
}
