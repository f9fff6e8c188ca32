import { z } from 'zod/v4';

import { rubricSchema } from '@/domain/grading/rubric';

import { testVersionSchema, type TestVersion } from './test-version';

const dynamicKindSchema = z.enum([
  'none',
  'governor',
  'senator',
  'representative',
  'capital',
  'president',
  'presidentParty',
  'vicePresident',
  'speaker',
  'chiefJustice',
]);
export type DynamicKind = z.infer<typeof dynamicKindSchema>;

export const roleSchema = dynamicKindSchema.exclude(['none']);
export type Role = z.infer<typeof roleSchema>;

export const textSchema = z.string().trim().min(1);

export const coachingSchema = z.object({
  /** One plain sentence that makes the answer easier to remember. */
  fact: textSchema,
  /** A short sentence that is a correct answer. `{answer}` stands for a dynamic answer. */
  tip: textSchema,
});
export type Coaching = z.infer<typeof coachingSchema>;

export const questionSchema = z.object({
  id: z.string(),
  testVersion: testVersionSchema,
  number: z.int().positive(),
  topic: textSchema,
  text: textSchema,
  /** Official wording; parentheses mark optional words. Empty for a dynamic question. */
  answers: z.array(textSchema),
  /** The official instruction printed with the answers. */
  note: textSchema.nullable(),
  requiredCount: z.int().positive(),
  dynamicKind: dynamicKindSchema,
  /** Media URLs are relative to the content URL, and null where no recording exists. */
  questionAudioUrl: textSchema.nullable(),
  answerAudioUrl: textSchema.nullable(),
  videoUrl: textSchema.nullable(),
  /** The combined size of the three media files. */
  mediaByteCount: z.int().nonnegative().optional(),
  rubric: rubricSchema.optional(),
  coaching: coachingSchema.optional(),
});
export type Question = z.infer<typeof questionSchema>;

export function createQuestionId(testVersion: TestVersion, questionNumber: number): string {
  return `${testVersion}-${String(questionNumber).padStart(3, '0')}`;
}
