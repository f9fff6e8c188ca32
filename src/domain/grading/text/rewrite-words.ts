import type { Word } from './split-words';

/** Replaces `wordCount` consecutive words with `texts`. */
export interface Rewrite {
  wordCount: number;
  texts: string[];
  isNumber?: boolean;
}

/**
 * Applies `findRewrite` from left to right. A new word spans all the words that it replaces, and
 * punctuation before a removed word moves to the next word.
 */
export function rewriteWords(
  words: Word[],
  findRewrite: (index: number, word: Word) => Rewrite | null,
): Word[] {
  const output: Word[] = [];
  let nextIndex = 0;
  let followsPunctuation = false;
  words.forEach((word, index) => {
    if (index < nextIndex) {
      return;
    }
    const rewrite = findRewrite(index, word) ?? { wordCount: 1, texts: [word.text] };
    nextIndex = index + rewrite.wordCount;
    const { end } = words[nextIndex - 1] ?? word;
    const isNumber = rewrite.isNumber ?? word.isNumber;
    followsPunctuation ||= word.followsPunctuation;
    for (const text of rewrite.texts) {
      output.push({ text, start: word.start, end, followsPunctuation, isNumber });
      followsPunctuation = false;
    }
  });
  return output;
}
