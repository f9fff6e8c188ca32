import { readFileSync } from 'node:fs';

import { getCalendarDate } from '@/domain/calendar/calendar-date';
import type { Residence } from '@/domain/officeholders/location';
import { selectCurrentOfficeholders } from '@/domain/officeholders/officeholder';
import { resolveQuestion } from '@/domain/officeholders/resolve-question';
import type { Question } from '@/domain/questions/question';

/** Saturday, January 9, 2027, 10:00 in New York. */
export const TEST_NOW = Date.parse('2027-01-09T10:00:00-05:00');

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** A file of the content host. The feed is a fixture, as of `TEST_NOW`. */
export function readPublicJson(relativePath: string) {
  const directory = relativePath === 'officeholders.json' ? 'test/fixtures' : 'content/public';
  return readJson(`${directory}/${relativePath}`);
}

/** The feed that ships, for the tests of the data itself. */
export function readPublishedFeed() {
  return readJson('content/public/officeholders.json');
}

const BANKS: Record<string, Question[]> = {
  2008: readPublicJson('questions/2008.json'),
  2025: readPublicJson('questions/2025.json'),
};
const OFFICEHOLDERS = selectCurrentOfficeholders(
  readPublicJson('officeholders.json'),
  getCalendarDate(TEST_NOW),
);

export function listQuestions(testVersion = '2025', residence: Residence | null = null) {
  return BANKS[testVersion].map((question) => resolveQuestion(question, residence, OFFICEHOLDERS));
}

export function getQuestion(questionNumber: number, residence: Residence | null = null) {
  return listQuestions('2025', residence)[questionNumber - 1];
}

export function findCorrectAnswer(questionText: string) {
  const question = [...listQuestions('2025'), ...listQuestions('2008')].find(
    ({ text }) => text === questionText,
  );
  return question.answers.slice(0, question.requiredCount).join(' and ');
}
