import { mergeNumbers } from './merge-numbers';
import { readNumeral } from './number-words';
import { CORRECTION_MARKER, REPHRASE_MARKER } from './phrase-replacements';
import { replacePhrases } from './replace-phrases';
import { rewriteWords } from './rewrite-words';
import { splitWords, type Word } from './split-words';
import { IGNORED_WORDS, isFunctionWord } from './word-classes';

const FALSE_START_LENGTHS = [1, 2, 3];
const CORRECTION_WORDS = ['no', CORRECTION_MARKER, REPHRASE_MARKER];

function isRepeated(words: Word[], index: number, length: number): boolean {
  return (
    words[index]?.text === words[index + length]?.text &&
    words
      .slice(index, index + length)
      .every(({ text }, offset) => text === words[index + length + offset]?.text)
  );
}

/** Reduces "twenty, twenty-seven" to "twenty-seven", but keeps "one seven seven six". */
function removeFalseStarts(words: Word[]): Word[] {
  return rewriteWords(words, (index) => {
    const wordCount = FALSE_START_LENGTHS.find((length) => isRepeated(words, index, length));
    return wordCount && !readNumeral(words, index - 1) ? { wordCount, texts: [] } : null;
  });
}

/** Reduces "World War one, no, two" to "World War two", which a phrase can match. */
function replaceCorrectedNumbers(words: Word[]): Word[] {
  return rewriteWords(words, (index, { isNumber }) => {
    const noun = words[index - 1];
    const isCorrected =
      isNumber &&
      CORRECTION_WORDS.includes(words[index + 1]?.text ?? '') &&
      words[index + 2]?.isNumber;
    return isCorrected && noun && !isFunctionWord(noun.text) ? { wordCount: 2, texts: [] } : null;
  });
}

function removeIgnoredWords(words: Word[]): Word[] {
  return rewriteWords(words, (_index, { text }) =>
    IGNORED_WORDS.has(text) ? { wordCount: 1, texts: [] } : null,
  );
}

/** Transcripts, questions and rubric phrases all pass through this, so they compare equal. */
export function normalizeWords(words: Word[]): Word[] {
  const steps = [
    replacePhrases,
    removeFalseStarts,
    mergeNumbers,
    removeIgnoredWords,
    replaceCorrectedNumbers,
  ];
  return steps.reduce((output, applyStep) => applyStep(output), words);
}

export function normalizeText(text: string): string[] {
  return normalizeWords(splitWords(text)).map((word) => word.text);
}
