import { once } from 'es-toolkit';

import { PHRASE_REPLACEMENTS } from './phrase-replacements';
import { rewriteWords, type Rewrite } from './rewrite-words';
import type { Word } from './split-words';

interface Replacement {
  phrase: string[];
  texts: string[];
}

const getReplacements = once((): Replacement[] =>
  Object.entries(PHRASE_REPLACEMENTS)
    .flatMap(([replacement, phrases]) =>
      phrases.split(',').map((phrase) => ({
        phrase: phrase.trim().split(' '),
        texts: replacement.split(' ').filter(Boolean),
      })),
    )
    .sort((first, second) => second.phrase.length - first.phrase.length),
);

const getReplacementsByFirstWord = once(() => {
  const replacementsByFirstWord = new Map<string | undefined, Replacement[]>();
  for (const replacement of getReplacements()) {
    const [firstWord] = replacement.phrase;
    const replacements = replacementsByFirstWord.get(firstWord) ?? [];
    replacementsByFirstWord.set(firstWord, [...replacements, replacement]);
  }
  return replacementsByFirstWord;
});

/** Every word of a replaceable phrase. Spelling correction leaves these unchanged. */
export const getReplaceableWords = once(
  () => new Set(getReplacements().flatMap(({ phrase }) => phrase)),
);

function findReplacement(words: Word[], index: number): Rewrite | null {
  const replacement = getReplacementsByFirstWord()
    .get(words[index]?.text)
    ?.find(({ phrase }) => phrase.every((text, offset) => words[index + offset]?.text === text));
  return replacement ? { wordCount: replacement.phrase.length, texts: replacement.texts } : null;
}

/** Removes fillers and hedges, expands contractions and abbreviations, and inserts markers. */
export function replacePhrases(words: Word[]): Word[] {
  return rewriteWords(words, (index) => findReplacement(words, index));
}
