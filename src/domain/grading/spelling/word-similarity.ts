import measureEditDistance from 'damerau-levenshtein';
import { doubleMetaphone } from 'double-metaphone';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_DISTINCTIVE_CODE_LENGTH = 4;
const OPPOSITE_PREFIXES = ['un', 'in', 'im', 'il', 'dis', 'non', 'anti'];

/** The least spelling similarity, from 0 to 1, that confirms each kind of phonetic evidence. */
const MIN_SIMILARITY = { strongEvidence: 0.3, sameShortCode: 0.5, closeCode: 0.6 };

export interface Pronunciation {
  text: string;
  /** The primary and the alternative Double Metaphone code. */
  codes: [string, string];
}

export function getPronunciation(text: string): Pronunciation {
  return { text, codes: doubleMetaphone(text) };
}

function areOpposites(first: string, second: string): boolean {
  return OPPOSITE_PREFIXES.some((prefix) => prefix + first === second || prefix + second === first);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** A cheap filter: a typo leaves one of the first two letters in, or next to, its position. */
function haveSimilarStart(typed: string, word: string): boolean {
  return (
    typed[0] === word[0] ||
    (typed.at(-1) === word.at(-1) &&
      (typed[1] === word[1] || typed[0] === word[1] || typed[1] === word[0]))
  );
}

/** The number of typing errors that turn `word` into `typed`; null when there are too many. */
export function countTypos(typed: string, word: string): number | null {
  const length = Math.max(typed.length, word.length);
  const maxEditCount = length >= MIN_LENGTH_FOR_TWO_EDITS && typed[0] === word[0] ? 2 : 1;
  if (Math.abs(typed.length - word.length) > maxEditCount || !haveSimilarStart(typed, word)) {
    return null;
  }
  // One changed letter makes a different short word, so only swapped letters count.
  if (length < MIN_LENGTH_FOR_ONE_EDIT && sortLetters(typed) !== sortLetters(word)) {
    return null;
  }
  const { steps } = measureEditDistance(typed, word);
  return steps <= maxEditCount && !areOpposites(typed, word) ? steps : null;
}

/**
 * Whether a recognizer could write `heard` for `target`. `isExpected` lowers the threshold where
 * the neighbouring word already belongs to the answer, as in "Bill of Rice".
 */
export function soundsAlike(
  heard: Pronunciation,
  target: Pronunciation,
  isExpected: boolean,
): boolean {
  const [heardCode] = heard.codes;
  const [targetCode] = target.codes;
  const isDistinctive = targetCode.length >= MIN_DISTINCTIVE_CODE_LENGTH;
  const hasSameCode = heard.codes.some((code) => target.codes.includes(code));
  const hasCloseCode =
    (isDistinctive || isExpected) &&
    Math.abs(heardCode.length - targetCode.length) <= 1 &&
    (heardCode[0] === targetCode[0] || heardCode.at(-1) === targetCode.at(-1)) &&
    measureEditDistance(heardCode, targetCode).steps <= 1;
  if ((!hasSameCode && !hasCloseCode) || areOpposites(heard.text, target.text)) {
    return false;
  }
  const { similarity } = measureEditDistance(heard.text, target.text);
  if (isExpected || (hasSameCode && isDistinctive)) {
    return similarity >= MIN_SIMILARITY.strongEvidence;
  }
  return similarity >= (hasSameCode ? MIN_SIMILARITY.sameShortCode : MIN_SIMILARITY.closeCode);
}
