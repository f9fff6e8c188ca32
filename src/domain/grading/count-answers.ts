import { difference } from 'es-toolkit';

import { sortShortestFirst } from '@/domain/questions/answer-text';
import type { Question } from '@/domain/questions/question';

import type { GradingResult } from './grading-result';

type AnswerCount = Pick<GradingResult, 'verdict' | 'reason' | 'matchedAnswers' | 'missingAnswers'>;

/** Gives the verdict for distinct `matchedAnswers`, whether keywords or the model found them. */
export function countAnswers(question: Question, matchedAnswers: string[]): AnswerCount {
  const missingCount = question.requiredCount - matchedAnswers.length;
  if (missingCount <= 0) {
    return { verdict: 'correct', reason: 'correct', matchedAnswers, missingAnswers: [] };
  }
  const otherAnswers = difference(question.answers, matchedAnswers);
  const missingAnswers = sortShortestFirst(otherAnswers).slice(0, missingCount);
  return matchedAnswers.length > 0
    ? { verdict: 'partial', reason: 'tooFewAnswers', matchedAnswers, missingAnswers }
    : { verdict: 'missing', reason: 'unrecognized', matchedAnswers, missingAnswers };
}
