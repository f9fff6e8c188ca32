import type { WordClass } from './classify-word';
import { findSoundAlike, type Fragments } from './find-sound-alike';
import type { Lexicon } from './lexicon';
import { getTerm } from '../text/get-term';
import { CONJUNCTIONS, isFunctionWord, NEGATORS } from '../text/word-classes';

const MIN_JOINED_LENGTH = 5;

/** Joins "capital list" as "capitalist". */
function joinAtSharedLetter(words: string[], lexicon: Lexicon): string | undefined {
  const text = words.join(' ').replace(/(\w) \1/g, '$1');
  return lexicon.words.has(text) && !words.includes(text) ? text : undefined;
}

/** Finds "naturalize" for "naturalization". */
function findOtherInflection(text: string, lexicon: Lexicon): string | undefined {
  const prefix = text.slice(0, MIN_JOINED_LENGTH);
  return lexicon
    .getKeywords()
    .find((keyword) => keyword.text.startsWith(prefix) && getTerm(keyword.text) === getTerm(text))
    ?.text;
}

/** Joins the fragments of one word: "thanks giving", "Louise Anna". */
export function joinFragments(
  fragments: Fragments,
  wordClasses: WordClass[],
  lexicon: Lexicon,
): string | undefined {
  const words = fragments.texts.slice(fragments.start, fragments.end);
  const text = words.join('');
  if (text.length < MIN_JOINED_LENGTH || words.every((word) => lexicon.words.has(word))) {
    return undefined;
  }
  if (lexicon.words.has(text)) {
    return text;
  }
  // These separate words; they are never a misheard syllable.
  if (words.some((word) => NEGATORS.has(word) || CONJUNCTIONS.has(word) || word === 'the')) {
    return undefined;
  }
  const areAllKnown = wordClasses
    .slice(fragments.start, fragments.end)
    .every((wordClass) => wordClass === 'known');
  if (areAllKnown) {
    return joinAtSharedLetter(words, lexicon);
  }
  // In "Joe Ocasio Cortez", the two expected words must not absorb the third.
  const expectedWords = words.filter((word) => lexicon.words.has(word) && !isFunctionWord(word));
  if (expectedWords.length > 1) {
    return undefined;
  }
  return findOtherInflection(text, lexicon) ?? findSoundAlike(fragments, 'unknown', lexicon);
}
