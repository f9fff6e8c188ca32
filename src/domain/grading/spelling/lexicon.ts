import { once } from 'es-toolkit';

import type { Question } from '@/domain/questions/question';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { getPronunciation, type Pronunciation } from './pronunciation';
import { listNameForms } from '../patterns/name-forms';
import { getNumeralsByWord } from '../text/number-words';
import { splitWords } from '../text/split-words';
import { isFunctionWord } from '../text/word-classes';

/** A word of an official answer. Only these are matched by sound. */
export interface Keyword extends Pronunciation {
  /** The words directly before and after it in the answers. */
  adjacentWords: string[];
}

/** The words that spelling correction knows for one question. */
export interface Lexicon {
  /** The words of the official answers come first, so a typo resolves to them. */
  words: Set<string>;
  getKeywords: () => Keyword[];
  expectsName: boolean;
}

/** Users type these in any answer, but no rubric's vocabulary has them. */
const GENERAL_WORDS = ['the', 'their', 'united', 'states', 'think', 'maybe', 'probably'];
const KEYWORD_PATTERN = /^[a-z]{2}/;

function listTexts(text: string): string[] {
  return splitWords(text).map((word) => word.text);
}

function listKeywords(answerWords: string[][]): Keyword[] {
  const keywords = new Map<string, Keyword>();
  for (const words of answerWords) {
    const texts = words.filter((text) => !isFunctionWord(text) && KEYWORD_PATTERN.test(text));
    texts.forEach((text, index) => {
      const keyword = keywords.get(text) ?? { ...getPronunciation(text), adjacentWords: [] };
      keyword.adjacentWords.push(...texts.filter((_text, other) => Math.abs(other - index) === 1));
      keywords.set(text, keyword);
    });
  }
  return [...keywords.values()].filter(({ codes }) => codes[0] !== '');
}

export function createLexicon(
  question: Question,
  vocabulary: string,
  dynamicAnswers: DynamicAnswer[],
): Lexicon {
  const answerWords = [...question.answers, ...dynamicAnswers.flatMap(listNameForms)].map(
    listTexts,
  );
  return {
    words: new Set([
      ...answerWords.flat(),
      ...vocabulary.split(' '),
      ...listTexts(question.text),
      ...getNumeralsByWord().keys(),
      ...GENERAL_WORDS,
    ]),
    getKeywords: once(() => listKeywords(answerWords)),
    expectsName: dynamicAnswers.length > 0,
  };
}
