import { areHomophones } from './are-homophones';
import { classifyWord, type WordClass } from './classify-word';
import { countTypos } from './count-typos';
import { findSoundAlike } from './find-sound-alike';
import { HOMOPHONES } from './homophones';
import { joinFragments } from './join-fragments';
import type { Lexicon } from './lexicon';
import { splitJoinedWords } from './split-joined-words';
import { rewriteWords, type Rewrite } from '../text/rewrite-words';
import type { Word } from '../text/split-words';

/** A recognizer writes one unfamiliar word as up to this many familiar ones. */
const MAX_FRAGMENT_COUNT = 4;

interface TypoCorrection {
  word: string;
  typoCount: number;
}

function findTypoCorrection(text: string, candidates: Iterable<string>): TypoCorrection | null {
  let correction: TypoCorrection | null = null;
  for (const word of candidates) {
    const typoCount = countTypos(text, word);
    if (typoCount === 1) {
      return { word, typoCount };
    }
    if (typoCount !== null) {
      correction ??= { word, typoCount };
    }
  }
  return correction;
}

function correctTyping(text: string, lexicon: Lexicon): string[] | null {
  const correction = findTypoCorrection(text, lexicon.words);
  if (correction?.typoCount === 1) {
    return [correction.word];
  }
  return splitJoinedWords(text, lexicon) ?? (correction && [correction.word]);
}

function correctWord(
  texts: string[],
  index: number,
  wordClass: WordClass,
  lexicon: Lexicon,
): string[] | null {
  const text = texts[index] ?? '';
  const homophone = HOMOPHONES.get(text);
  if (homophone && lexicon.words.has(homophone) && !lexicon.words.has(text)) {
    return [homophone];
  }
  if (wordClass === 'known') {
    return null;
  }
  if (wordClass === 'name') {
    const keyword = lexicon.getKeywords().find((candidate) => areHomophones(text, candidate.text));
    return keyword ? [keyword.text] : null;
  }
  const typedWords = wordClass === 'unknown' ? correctTyping(text, lexicon) : null;
  if (typedWords) {
    return typedWords;
  }
  const soundAlike = findSoundAlike({ texts, start: index, end: index + 1 }, wordClass, lexicon);
  return soundAlike ? [soundAlike] : null;
}

/** Rewrites typing errors and a recognizer's sound-alikes as words of `lexicon`. */
export function correctSpelling(words: Word[], lexicon: Lexicon): Word[] {
  const texts = words.map(({ text }) => text);
  const wordClasses = texts.map((text) => classifyWord(text, lexicon));

  return rewriteWords(words, (start): Rewrite | null => {
    for (let end = start + 2; end <= Math.min(start + MAX_FRAGMENT_COUNT, texts.length); end += 1) {
      const word = joinFragments({ texts, start, end }, wordClasses, lexicon);
      if (word) {
        return { wordCount: end - start, texts: [word] };
      }
    }
    const correctedTexts = correctWord(texts, start, wordClasses[start] ?? 'known', lexicon);
    return correctedTexts && { wordCount: 1, texts: correctedTexts };
  });
}
