import path from 'node:path';
import { z } from 'zod';

import { createQuestionId, questionSchema, type Question } from '@/domain/questions/question';
import { createQuestionBankSchema } from '@/domain/questions/question-bank';
import { TEST_VERSIONS, type TestVersion } from '@/domain/questions/test-version';

import { readYamlFile } from '../lib/read-yaml-file';

const { shape } = questionSchema;

const sourceQuestionSchema = z.strictObject({
  number: shape.number,
  topic: shape.topic,
  text: shape.text,
  answers: shape.answers.default([]),
  note: shape.note.default(null),
  requiredCount: shape.requiredCount.default(1),
  dynamicKind: shape.dynamicKind.default('none'),
});

function loadQuestionBank(sourceDirectory: string, testVersion: TestVersion): Question[] {
  const entrySchema = sourceQuestionSchema.transform((sourceQuestion): Question => ({
    id: createQuestionId(testVersion, sourceQuestion.number),
    testVersion,
    ...sourceQuestion,
    questionAudioUrl: null,
    answerAudioUrl: null,
    videoUrl: null,
  }));
  return readYamlFile(
    path.join(sourceDirectory, 'questions', `${testVersion}.yaml`),
    z.array(entrySchema).pipe(createQuestionBankSchema(testVersion)),
    (index) => `question ${createQuestionId(testVersion, Number(index) + 1)}`,
  );
}

/** Loads the official questions of both tests, without rubrics, coaching or media. */
export function loadQuestions(sourceDirectory: string): Question[] {
  return TEST_VERSIONS.flatMap((testVersion) => loadQuestionBank(sourceDirectory, testVersion));
}
