import { maxBy } from 'es-toolkit';

import type { RubricAnswer } from '@/domain/grading/rubric';
import type { Question } from '@/domain/questions/question';

import type { RubricEntry } from './load-rubric-sources';
import { InputError } from '../../lib/run-script';

/** An official answer belongs to the longest key that it contains, in any letter case. */
function findAnswerKey(officialAnswer: string, entry: RubricEntry): string | undefined {
  const keys = Object.keys(entry.answers).filter((key) =>
    officialAnswer.toLowerCase().includes(key.toLowerCase()),
  );
  return maxBy(keys, (key) => key.length);
}

/**
 * Gives each answer of `entry` its official wording in `question`. An answer that only another
 * question of the entry lists is still true, and keeps that question's wording.
 */
export function linkAnswers(
  entry: RubricEntry,
  question: Question,
  entryQuestions: Question[],
): RubricAnswer[] {
  const unlinkedAnswer = question.answers.find((answer) => !findAnswerKey(answer, entry));
  if (unlinkedAnswer) {
    throw new InputError(
      `${entry.location}: answers: no key matches "${unlinkedAnswer}" of question ${question.id}`,
    );
  }
  const officialAnswers = [question, ...entryQuestions].flatMap(({ answers }) => answers);
  const listedAnswers = Object.entries(entry.answers).flatMap(([key, value]): RubricAnswer[] => {
    const text = officialAnswers.find((answer) => findAnswerKey(answer, entry) === key);
    if (!text) {
      throw new InputError(`${entry.location}: answers: key "${key}" matches no official answer`);
    }
    return Array.isArray(value)
      ? [{ text, patterns: value }]
      : Object.entries(value.parts).map(([part, patterns]) => ({ text, part, patterns }));
  });
  const unlistedAnswers = Object.entries(entry.unlistedAnswers).map(([text, patterns]) => ({
    text,
    patterns,
  }));
  return [...listedAnswers, ...unlistedAnswers];
}
