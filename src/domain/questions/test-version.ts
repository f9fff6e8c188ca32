import { z } from 'zod/v4';

export const testVersionSchema = z.enum(['2008', '2025']);
export type TestVersion = z.infer<typeof testVersionSchema>;

export const TEST_VERSIONS = testVersionSchema.options;

export interface TestRules {
  bankQuestionCount: number;
  maxAskedCount: number;
  passCorrectCount: number;
  failWrongCount: number;
}

export const TEST_RULES: Record<TestVersion, TestRules> = {
  '2008': { bankQuestionCount: 100, maxAskedCount: 10, passCorrectCount: 6, failWrongCount: 5 },
  '2025': { bankQuestionCount: 128, maxAskedCount: 20, passCorrectCount: 12, failWrongCount: 9 },
};
