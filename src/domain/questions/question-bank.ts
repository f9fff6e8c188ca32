import { z } from 'zod/v4';

import { createQuestionId, questionSchema, type Question } from './question';
import { TEST_RULES, type TestVersion } from './test-version';

export type QuestionBanks = Record<TestVersion, Question[]>;

interface FieldError {
  field: keyof Question;
  message: string;
}

function findFieldError(
  question: Question,
  testVersion: TestVersion,
  expectedNumber: number,
): FieldError | null {
  const { id, number, answers, requiredCount, dynamicKind } = question;
  const expectedId = createQuestionId(testVersion, expectedNumber);
  if (number !== expectedNumber) {
    return { field: 'number', message: `expected ${expectedNumber}, received ${number}` };
  }
  if (id !== expectedId) {
    return { field: 'id', message: `expected ${expectedId}, received ${id}` };
  }
  if (question.testVersion !== testVersion) {
    const message = `expected ${testVersion}, received ${question.testVersion}`;
    return { field: 'testVersion', message };
  }
  if (dynamicKind === 'none' && requiredCount > answers.length) {
    const message = `requiredCount (${requiredCount}) exceeds answers.length (${answers.length})`;
    return { field: 'requiredCount', message };
  }
  if (dynamicKind !== 'none' && answers.length > 0) {
    return { field: 'answers', message: `must be empty when dynamicKind is ${dynamicKind}` };
  }
  return null;
}

/** A valid bank holds every official question of `testVersion`, in official order. */
export function createQuestionBankSchema(
  testVersion: TestVersion,
): z.ZodType<Question[], Question[]> {
  const expectedCount = TEST_RULES[testVersion].bankQuestionCount;
  return z.array(questionSchema).superRefine((questions, context) => {
    if (questions.length !== expectedCount) {
      context.addIssue(`expected ${expectedCount} questions, received ${questions.length}`);
    }
    for (const [index, question] of questions.entries()) {
      const error = findFieldError(question, testVersion, index + 1);
      if (error) {
        context.addIssue({ code: 'custom', path: [index, error.field], message: error.message });
        return;
      }
    }
  });
}
