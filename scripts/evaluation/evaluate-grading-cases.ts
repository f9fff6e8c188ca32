import { z } from 'zod';

import { gradeAnswer } from '@/domain/grading/grade-answer';
import type { GradingResult } from '@/domain/grading/grading-result';
import { createQuestionId, type Question } from '@/domain/questions/question';
import { testVersionSchema } from '@/domain/questions/test-version';

import { attachRubrics } from '../content/attach-rubrics';
import { loadQuestions } from '../content/load-questions';
import { SOURCE_DIRECTORY } from '../lib/content-paths';
import { readJsonLinesFile } from '../lib/read-json-lines-file';
import { InputError } from '../lib/run-script';

export const CORPUS_PATH = 'test/fixtures/grading/answers.jsonl';

const lineSchema = z.object({
  testVersion: z.preprocess(String, testVersionSchema),
  number: z.int().positive(),
  transcript: z.string(),
  expectedVerdict: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['correct', 'partial', 'missing'])),
  category: z.string().nullish(),
});

export interface GradingCase {
  question: Question;
  transcript: string;
  expectedVerdict: GradingResult['verdict'];
  category: string;
}

export interface GradedCase extends GradingCase {
  result: GradingResult;
}

/** Rates are fractions, on correct versus not correct. */
export interface GradingMetrics {
  caseCount: number;
  errorRate: number;
  /** Of the cases that are not correct. */
  falseAcceptRate: number;
  /** Of the cases that are correct. */
  falseRejectRate: number;
  microsecondsPerAnswer: number;
}

/** Reads the source files, so a rubric edit is measured without a content build. */
export function loadGradableQuestions(): Question[] {
  return attachRubrics(loadQuestions(SOURCE_DIRECTORY), SOURCE_DIRECTORY);
}

export function readGradingCases(filePath: string, questions: Question[]): GradingCase[] {
  const caseSchema = lineSchema.transform((line, context): GradingCase => {
    const id = createQuestionId(line.testVersion, line.number);
    const question = questions.find((candidate) => candidate.id === id);
    if (question?.dynamicKind !== 'none') {
      const message = question ? `question ${id} has no fixed answer` : `unknown question ${id}`;
      context.addIssue({ code: 'custom', path: ['number'], message });
      return z.NEVER;
    }
    const { transcript, expectedVerdict } = line;
    return { question, transcript, expectedVerdict, category: line.category || 'uncategorized' };
  });
  const cases = readJsonLinesFile(filePath, caseSchema);
  if (cases.length === 0) {
    throw new InputError(`${filePath}: expected at least one case`);
  }
  return cases;
}

function getRate(count: number, total: number): number {
  return total === 0 ? 0 : count / total;
}

function expectsCorrect({ expectedVerdict }: GradingCase): boolean {
  return expectedVerdict === 'correct';
}

export function evaluateGradingCases(cases: GradingCase[]): {
  metrics: GradingMetrics;
  errors: GradedCase[];
} {
  const startTime = performance.now();
  const gradedCases = cases.map((gradingCase) => ({
    ...gradingCase,
    result: gradeAnswer(gradingCase.question, gradingCase.transcript),
  }));
  const durationMs = performance.now() - startTime;

  const errors = gradedCases.filter(
    (gradedCase) => (gradedCase.result.verdict === 'correct') !== expectsCorrect(gradedCase),
  );
  const correctCount = cases.filter(expectsCorrect).length;
  const falseRejectCount = errors.filter(expectsCorrect).length;
  const metrics = {
    caseCount: cases.length,
    errorRate: getRate(errors.length, cases.length),
    falseAcceptRate: getRate(errors.length - falseRejectCount, cases.length - correctCount),
    falseRejectRate: getRate(falseRejectCount, correctCount),
    microsecondsPerAnswer: Math.round(getRate(durationMs * 1000, cases.length)),
  };
  return { metrics, errors };
}
