import type { Lexicon } from './lexicon';
import { isFunctionWord } from '../text/word-classes';

const MIN_WORD_LENGTH = 2;
const MAX_WORD_COUNT = 4;

function isExpectedWord(text: string, lexicon: Lexicon): boolean {
  return (
    lexicon.words.has(text) ||
    isFunctionWord(text) ||
    (text.endsWith('s') && lexicon.words.has(text.slice(0, -1)))
  );
}

function findSplit(text: string, lexicon: Lexicon, maxWordCount: number): string[] | null {
  if (text.length >= MIN_WORD_LENGTH && isExpectedWord(text, lexicon)) {
    return [text];
  }
  if (maxWordCount === 1) {
    return null;
  }
  for (let length = text.length - MIN_WORD_LENGTH; length > 0; length -= 1) {
    const firstWord = text.slice(0, length);
    if (firstWord === 'a' || (length >= MIN_WORD_LENGTH && isExpectedWord(firstWord, lexicon))) {
      const otherWords =
        findSplit(text.slice(length), lexicon, maxWordCount - 1) ??
        findSplit(text.slice(length + 1), lexicon, maxWordCount - 1);
      if (otherWords) {
        return [firstWord, ...otherWords];
      }
    }
  }
  return null;
}

/** Splits words typed with no space, or a stray letter, between them: "supremebcourt". */
export function splitJoinedWords(text: string, lexicon: Lexicon): string[] | null {
  const words = findSplit(text, lexicon, MAX_WORD_COUNT);
  const hasLexiconWord = words?.some(
    (word) => word.length > MIN_WORD_LENGTH && lexicon.words.has(word),
  );
  return hasLexiconWord ? words : null;
}
