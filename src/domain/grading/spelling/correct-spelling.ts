import { isKnownWord, type Lexicon } from './lexicon';
import { splitJoinedWords } from './split-joined-words';
import { countTypos, getPronunciation, soundsAlike } from './word-similarity';
import { getNumeralsByWord } from '../text/number-words';
import { rewriteWords, type Rewrite } from '../text/rewrite-words';
import type { Word } from '../text/split-words';
import { isFunctionWord, NEGATORS } from '../text/word-classes';

/** A recognizer writes one unfamiliar word as up to this many familiar ones. */
const FRAGMENT_COUNTS = [4, 3, 2];
const MIN_JOINED_LENGTH = 5;

function findTypoCorrection(
  text: string,
  lexicon: Lexicon,
): { word: string; typoCount: number } | null {
  let best = null;
  for (const word of [...lexicon.words, ...getNumeralsByWord().keys()]) {
    const typoCount = countTypos(text, word);
    if (typoCount !== null && (!best || typoCount < best.typoCount)) {
      best = { word, typoCount };
    }
    if (typoCount === 1) {
      break;
    }
  }
  return best;
}

function findSoundAlike(texts: string[], index: number, lexicon: Lexicon): string | undefined {
  const heard = getPronunciation(texts[index] ?? '');
  const previousWord = texts.slice(0, index).findLast((text) => !isFunctionWord(text)) ?? '';
  const nextWord = texts.slice(index + 1).find((text) => !isFunctionWord(text)) ?? '';
  return lexicon.getKeywords().find((keyword) => {
    const hasNeighbour = keyword.neighbours.has(previousWord) || keyword.neighbours.has(nextWord);
    return soundsAlike(heard, keyword, hasNeighbour && !texts.includes(keyword.text));
  })?.text;
}

/** Joins the fragments of one word: "thanks giving", "Louise Anna". */
function joinFragments(
  fragments: string[],
  isKnown: boolean,
  lexicon: Lexicon,
): string | undefined {
  const text = fragments.join('');
  if (text.length < MIN_JOINED_LENGTH || fragments.every((word) => lexicon.words.has(word))) {
    return undefined;
  }
  if (lexicon.words.has(text)) {
    return text;
  }
  if (isKnown || fragments.some((fragment) => NEGATORS.has(fragment))) {
    return undefined;
  }
  const heard = getPronunciation(text);
  return lexicon
    .getKeywords()
    .find(
      (keyword) =>
        Math.abs(keyword.text.length - text.length) <= 3 &&
        !fragments.includes(keyword.text) &&
        soundsAlike(heard, keyword, false) &&
        fragments.every((fragment) => countTypos(fragment, keyword.text) === null),
    )?.text;
}

function correctWord(texts: string[], index: number, lexicon: Lexicon): string[] | null {
  const text = texts[index] ?? '';
  const typoCorrection = findTypoCorrection(text, lexicon);
  if (typoCorrection?.typoCount === 1) {
    return [typoCorrection.word];
  }
  const joinedWords = splitJoinedWords(text, lexicon);
  if (joinedWords) {
    return joinedWords;
  }
  const word = typoCorrection?.word ?? findSoundAlike(texts, index, lexicon);
  return word ? [word] : null;
}

/** Rewrites typing errors and a recognizer's sound-alikes as words of `lexicon`. */
export function correctSpelling(words: Word[], lexicon: Lexicon): Word[] {
  const texts = words.map(({ text }) => text);
  const knownFlags = texts.map((text) => isKnownWord(text, lexicon));

  return rewriteWords(words, (index): Rewrite | null => {
    for (const wordCount of FRAGMENT_COUNTS.filter((count) => index + count <= words.length)) {
      const isKnown = !knownFlags.slice(index, index + wordCount).includes(false);
      const word = joinFragments(texts.slice(index, index + wordCount), isKnown, lexicon);
      if (word) {
        return { wordCount, texts: [word] };
      }
    }
    const correctedTexts = knownFlags[index] ? null : correctWord(texts, index, lexicon);
    return correctedTexts && { wordCount: 1, texts: correctedTexts };
  });
}
