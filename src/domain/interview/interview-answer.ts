import { z } from 'zod/v4';

import type { TextSpan } from '@/domain/grading/grading-result';

/** `skipped` is "I don't know". */
export const verdictSchema = z.enum(['correct', 'partial', 'missing', 'skipped']);
export type Verdict = z.infer<typeof verdictSchema>;

/** `added`: Again was applied to the card. `disputed`: the user chose "I said this right". */
export const gapStatusSchema = z.enum(['none', 'open', 'added', 'disputed']);
export type GapStatus = z.infer<typeof gapStatusSchema>;

export interface GradedAnswer {
  questionId: string;
  transcript: string;
  verdict: Verdict;
  matchedAnswers: string[];
  matchedSpans: TextSpan[];
  missingAnswers: string[];
  /** The answers of a dynamic question when it was asked; empty for any other question. */
  acceptedNames: string[];
  coachingNote: string;
  helpUsed: boolean;
}

export interface InterviewAnswer extends GradedAnswer {
  id: string;
  interviewId: string;
  gapStatus: GapStatus;
}

export function createInterviewAnswer(interviewId: string, answer: GradedAnswer): InterviewAnswer {
  return {
    ...answer,
    // A round records a question at most once.
    id: `${interviewId}/${answer.questionId}`,
    interviewId,
    gapStatus: answer.verdict === 'correct' ? 'none' : 'open',
  };
}
