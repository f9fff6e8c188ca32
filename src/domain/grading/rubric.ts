import { z } from 'zod/v4';

/** A pattern whose phrases are normalized terms. docs/grading.md describes the syntax. */
const patternSchema = z.string().min(1);

const rubricAnswerSchema = z.object({
  /** Official wording. Entries that share a `text` are the parts of one answer. */
  text: z.string().min(1),
  part: z.string().min(1).optional(),
  patterns: z.array(patternSchema).min(1),
});
export type RubricAnswer = z.infer<typeof rubricAnswerSchema>;

const wrongFactSchema = z.object({
  pattern: patternSchema,
  explanation: z.string().min(1).optional(),
});
export type WrongFact = z.infer<typeof wrongFactSchema>;

/** The grading data of one question, as `compileRubric` writes it. */
export const rubricSchema = z.object({
  answers: z.array(rubricAnswerSchema),
  /** Other answers to the question. One fails the user when offered as a guess, not as an aside. */
  wrongAnswers: z.array(wrongFactSchema),
  /** Statements that make the answer wrong wherever they occur. */
  disqualifiers: z.array(wrongFactSchema),
  /** Patterns that count neither for nor against the answer. */
  neutral: z.array(patternSchema),
  /** The comma-separated phrases of each `$group` that the patterns name. */
  synonyms: z.record(z.string(), z.string()),
  /** The space-separated words of all patterns before stemming, for spelling correction. */
  vocabulary: z.string(),
});
export type Rubric = z.infer<typeof rubricSchema>;
