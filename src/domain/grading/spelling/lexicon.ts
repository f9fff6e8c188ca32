import { once } from 'es-toolkit';

import type { Question } from '@/domain/questions/question';
import type { DynamicAnswer } from '@/domain/questions/resolved-question';

import { getPronunciation, type Pronunciation } from './pronunciation';
import { getNumeralsByWord } from '../text/number-words';
import { splitWords } from '../text/split-words';
import { isFunctionWord } from '../text/word-classes';

/** A word of an official answer. Only these are matched by sound. */
export interface Keyword extends Pronunciation {
  /** The words directly before and after it in the answers. */
  neighbours: string[];
}

/** The words that spelling correction knows for one question. */
export interface Lexicon {
  /** The words of the official answers come first, so a typo resolves to them. */
  words: Set<string>;
  getKeywords: () => Keyword[];
  expectsName: boolean;
  firstNames: string[];
}

/** Normalization removes or rewrites these, so no rubric's vocabulary has them. */
const GENERAL_WORDS = ['the', 'their', 'united', 'states'];
const KEYWORD_PATTERN = /^[a-z]{2}/;

function listTexts(text: string): string[] {
  return splitWords(text).map((word) => word.text);
}

function listSpokenForms(answer: DynamicAnswer): string[] {
  if (answer.kind === 'person') {
    return answer.surnames.flatMap((surname) =>
      answer.firstNames.map((firstName) => `${firstName} ${surname}`),
    );
  }
  return answer.kind === 'term' ? answer.acceptedForms : [];
}

function listKeywords(answerWords: string[][]): Keyword[] {
  const keywords = new Map<string, Keyword>();
  for (const words of answerWords) {
    const texts = words.filter((text) => !isFunctionWord(text) && KEYWORD_PATTERN.test(text));
    texts.forEach((text, index) => {
      const keyword = keywords.get(text) ?? { ...getPronunciation(text), neighbours: [] };
      keyword.neighbours.push(...texts.filter((_text, other) => Math.abs(other - index) === 1));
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
  const answerWords = [...question.answers, ...dynamicAnswers.flatMap(listSpokenForms)].map(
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
    firstNames: dynamicAnswers.flatMap((answer) =>
      answer.kind === 'person' ? answer.firstNames.flatMap(listTexts) : [],
    ),
  };
}
