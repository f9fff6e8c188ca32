import { mergeNumbers } from './merge-numbers';
import { replacePhrases } from './replace-phrases';
import { rewriteWords } from './rewrite-words';
import { splitWords, type Word } from './split-words';
import { IGNORED_WORDS } from './word-classes';

function removeIgnoredWords(words: Word[]): Word[] {
  return rewriteWords(words, (_index, { text }) =>
    IGNORED_WORDS.has(text) ? { wordCount: 1, texts: [] } : null,
  );
}

/** Transcripts, questions and rubric phrases all pass through this, so they compare equal. */
export function normalizeWords(words: Word[]): Word[] {
  return removeIgnoredWords(mergeNumbers(replacePhrases(words)));
}

export function normalizeText(text: string): string[] {
  return normalizeWords(splitWords(text)).map((word) => word.text);
}
