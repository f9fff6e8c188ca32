import path from 'node:path';

import { TEST_VERSIONS } from '@/domain/questions/test-version';

import { attachCoaching } from './attach-coaching';
import { attachMedia } from './attach-media';
import { attachRubrics } from './attach-rubrics';
import { loadOfficeholders } from './load-officeholders';
import { loadQuestions } from './load-questions';
import { writeJsonArray } from '../lib/write-json-array';

/** Validates every source file before the first write, so an error leaves the output unchanged. */
export function writePublicContent(sourceDirectory: string, publicDirectory: string): void {
  let questions = loadQuestions(sourceDirectory);
  questions = attachRubrics(questions, sourceDirectory);
  questions = attachCoaching(questions, sourceDirectory);
  questions = attachMedia(questions, sourceDirectory, publicDirectory);
  const officeholders = loadOfficeholders(sourceDirectory, publicDirectory);

  for (const testVersion of TEST_VERSIONS) {
    writeJsonArray(
      path.join(publicDirectory, 'questions', `${testVersion}.json`),
      questions.filter((question) => question.testVersion === testVersion),
    );
  }
  writeJsonArray(path.join(publicDirectory, 'officeholders.json'), officeholders);
}
