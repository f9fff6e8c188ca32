import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';

const DEFAULT_EASE = 2.5;
export const MIN_EASE = 1.3;
export const MAX_EASE = 3;

const gradeSchema = z.enum(['again', 'hard', 'good', 'easy']);
export type Grade = z.infer<typeof gradeSchema>;

export const GRADES = gradeSchema.options;

export const cardStateSchema = z.object({
  questionId: z.string(),
  ease: z.number().min(MIN_EASE).max(MAX_EASE),
  intervalDays: z.number().nonnegative(),
  dueAt: timestampSchema,
  reps: z.int().nonnegative(),
  lapses: z.int().nonnegative(),
  lastGrade: gradeSchema.nullable(),
  lastReviewedAt: timestampSchema.nullable(),
  /** When Study first graded the card. It counts against that day's new cards. */
  introducedAt: timestampSchema.optional(),
  /** When the card had its final review. It counts against that day's share. */
  finalReviewAt: timestampSchema.optional(),
  /** The last Good or Easy. It clears an interview gap from an earlier day. */
  lastRecalledAt: timestampSchema.optional(),
  /** The answers of a dynamic question when it was last studied. */
  studiedAnswers: z.array(z.string()).optional(),
});
export type CardState = z.infer<typeof cardStateSchema>;

/** Keyed by question id. A question with no entry is unseen. */
export type CardStates = Record<string, CardState>;

export function createCardState(questionId: string, now: number): CardState {
  return {
    questionId,
    ease: DEFAULT_EASE,
    intervalDays: 0,
    dueAt: now,
    reps: 0,
    lapses: 0,
    lastGrade: null,
    lastReviewedAt: null,
  };
}

/** Every other card is a review card. */
export function isLearningCard(card: CardState): boolean {
  return card.intervalDays < 1;
}
