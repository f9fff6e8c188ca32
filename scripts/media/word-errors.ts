import computeEditDistance from 'damerau-levenshtein';
import { uniq } from 'es-toolkit';

import { splitWords } from './split-words';

export interface WordErrors {
  errorCount: number;
  wordCount: number;
}

/** Ignores spelling that does not change the sound: "state's" is "states", and "U S" is "us". */
function getComparableWords(text: string): string[] {
  return splitWords(
    text
      .replaceAll("'", '')
      .replace(/\bu\.? s\b/gi, 'us')
      .replace(/\bd\.? c\b/gi, 'dc'),
  );
}

/** Counts the word edits that turn `expectedText` into `recognizedText`. */
export function countWordErrors(expectedText: string, recognizedText: string): WordErrors {
  const expectedWords = getComparableWords(expectedText);
  const recognizedWords = getComparableWords(recognizedText);
  // The library compares characters, so each distinct word is encoded as one character.
  const vocabulary = uniq([...expectedWords, ...recognizedWords]);
  const encodeWords = (words: string[]): string =>
    String.fromCharCode(...words.map((word) => vocabulary.indexOf(word)));
  const { steps } = computeEditDistance(encodeWords(expectedWords), encodeWords(recognizedWords));
  return { errorCount: steps, wordCount: expectedWords.length };
}
