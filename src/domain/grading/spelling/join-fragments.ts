import type { WordClass } from './classify-word';
import { findSoundAlike, type Fragments } from './find-sound-alike';
import type { Lexicon } from './lexicon';
import { CONJUNCTIONS, NEGATORS } from '../text/word-classes';

const MIN_JOINED_LENGTH = 5;

/** Joins the fragments of one word: "thanks giving", "capital list", "Louise Anna". */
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
  if (
    wordClasses.slice(fragments.start, fragments.end).some((wordClass) => wordClass !== 'known')
  ) {
    return findSoundAlike(fragments, 'unknown', lexicon);
  }
  const withoutDoubledLetter = words.reduce((joined, word) =>
    joined.endsWith(word.charAt(0)) ? joined + word.slice(1) : joined + word,
  );
  return lexicon.words.has(withoutDoubledLetter) && !words.includes(withoutDoubledLetter)
    ? withoutDoubledLetter
    : undefined;
}
