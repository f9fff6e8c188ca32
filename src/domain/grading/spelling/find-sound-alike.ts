import type { WordClass } from './classify-word';
import { countTypos } from './count-typos';
import type { Keyword, Lexicon } from './lexicon';
import { getPronunciation, soundsAlike, type WordContext } from './pronunciation';
import { isFunctionWord } from '../text/word-classes';

const MAX_LENGTH_DIFFERENCE = 4;

/** The words of `texts` from index `start` up to, but not including, index `end`. */
export interface Fragments {
  texts: string[];
  start: number;
  end: number;
}

function listAdjacentWords({ texts, start, end }: Fragments): string[] {
  const previousWord = texts.slice(0, start).findLast((text) => !isFunctionWord(text));
  const nextWord = texts.slice(end).find((text) => !isFunctionWord(text));
  return [previousWord, nextWord].filter((word) => word !== undefined);
}

function getWordContext(wordClass: WordClass, isExpected: boolean): WordContext {
  if (wordClass === 'english') {
    return isExpected ? 'expectedEnglishWord' : 'englishWord';
  }
  return isExpected ? 'expectedUnknownWord' : 'unknownWord';
}

/** Finds the word of an official answer that a recognizer wrote as `fragments`. */
export function findSoundAlike(
  fragments: Fragments,
  wordClass: WordClass,
  lexicon: Lexicon,
): string | undefined {
  const words = fragments.texts.slice(fragments.start, fragments.end);
  const text = words.join('');
  const candidates = lexicon
    .getKeywords()
    .filter(
      (keyword) =>
        Math.abs(keyword.text.length - text.length) <= MAX_LENGTH_DIFFERENCE &&
        !fragments.texts.includes(keyword.text),
    );
  if (candidates.length === 0) {
    return undefined;
  }
  const heard = getPronunciation(text);
  const adjacentWords = listAdjacentWords(fragments);
  // A fragment that is the keyword by itself must not absorb the words beside it.
  const needsEveryWord = (keyword: Keyword): boolean =>
    words.length === 1 || words.every((word) => countTypos(word, keyword.text) === null);
  return candidates.find((keyword) => {
    const isExpected = adjacentWords.some((word) => keyword.adjacentWords.includes(word));
    return (
      soundsAlike(heard, keyword, getWordContext(wordClass, isExpected)) && needsEveryWord(keyword)
    );
  })?.text;
}
