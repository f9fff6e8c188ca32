import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';
import { TEST_RULES, testVersionSchema, type TestVersion } from '@/domain/questions/test-version';

import type { InterviewAnswer, Verdict } from './interview-answer';

export const QUICK_QUESTION_COUNT = 3;
export const PASS_RATIO = 0.6;
/** The free interview is given back when it is abandoned with at most this many answers. */
export const MAX_REFUNDED_ANSWER_COUNT = 3;

export const interviewSchema = z.object({
  id: z.string(),
  testVersion: testVersionSchema,
  kind: z.enum(['quick', 'full']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  status: z.enum(['inProgress', 'passed', 'failed', 'abandoned']),
  correctCount: z.number(),
  askedCount: z.number(),
  usesFreeInterview: z.boolean(),
});
export type Interview = z.infer<typeof interviewSchema>;
export type InterviewKind = Interview['kind'];

export function getMaxQuestionCount(kind: InterviewKind, testVersion: TestVersion): number {
  return kind === 'quick' ? QUICK_QUESTION_COUNT : TEST_RULES[testVersion].maxAskedCount;
}

function countCorrect(verdicts: Verdict[]): number {
  return verdicts.filter((verdict) => verdict === 'correct').length;
}

/** Returns null while more answers are needed. Every verdict but `correct` counts as wrong. */
export function getOutcome(
  { kind, testVersion }: Pick<Interview, 'kind' | 'testVersion'>,
  verdicts: Verdict[],
): 'passed' | 'failed' | null {
  const correctCount = countCorrect(verdicts);
  if (kind === 'quick') {
    const outcome = correctCount >= QUICK_QUESTION_COUNT * PASS_RATIO ? 'passed' : 'failed';
    return verdicts.length < QUICK_QUESTION_COUNT ? null : outcome;
  }
  const { passCorrectCount, failWrongCount } = TEST_RULES[testVersion];
  if (correctCount >= passCorrectCount) {
    return 'passed';
  }
  return verdicts.length - correctCount >= failWrongCount ? 'failed' : null;
}

export function closeInterview(
  interview: Interview,
  answers: InterviewAnswer[],
  now: number,
): Interview {
  const verdicts = answers.map((answer) => answer.verdict);
  return {
    ...interview,
    endedAt: now,
    status: getOutcome(interview, verdicts) ?? 'abandoned',
    correctCount: countCorrect(verdicts),
    askedCount: verdicts.length,
  };
}

export function refundsFreeInterview(interview: Interview, answerCount: number): boolean {
  return interview.usesFreeInterview && answerCount <= MAX_REFUNDED_ANSWER_COUNT;
}
