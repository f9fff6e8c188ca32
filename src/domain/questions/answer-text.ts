import { sortBy } from 'es-toolkit';

import type { Question } from './question';

const OPTIONAL_WORDS_PATTERN = /(\([^)]*\))/;

export interface AnswerSegment {
  text: string;
  isOptional: boolean;
}

/** Splits an official answer at its parentheses, which mark optional words. */
export function splitAnswer(answer: string): AnswerSegment[] {
  return answer
    .split(OPTIONAL_WORDS_PATTERN)
    .filter((text) => text !== '')
    .map((text) => ({ text, isOptional: OPTIONAL_WORDS_PATTERN.test(text) }));
}

export function removeOptionalWords(answer: string): string {
  return splitAnswer(answer)
    .filter((segment) => !segment.isOptional)
    .map((segment) => segment.text.trimEnd())
    .join('')
    .trim();
}

/** Orders answers by the length of their required words; a tie keeps the official order. */
export function sortShortestFirst(answers: string[]): string[] {
  const rankedAnswers = answers.map((answer) => ({
    answer,
    length: removeOptionalWords(answer).length,
  }));
  return sortBy(rankedAnswers, ['length']).map(({ answer }) => answer);
}

/** The least that a user can say to answer `question` correctly. */
export function getEasiestAnswers(question: Question): string[] {
  return sortShortestFirst(question.answers).slice(0, question.requiredCount);
}
