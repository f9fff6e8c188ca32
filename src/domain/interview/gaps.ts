import { z } from 'zod/v4';

import { timestampSchema } from '@/domain/calendar/calendar-date';
import { getLocalDay } from '@/domain/calendar/local-day';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { CardState } from '@/domain/scheduling/card-state';
import type { Deck } from '@/domain/scheduling/deck';

import type { Interview } from './interview';
import { gapStatusSchema, type GapStatus, type InterviewAnswer } from './interview-answer';

/** `missCount` covers every answer to one question; the other fields describe the latest one. */
const answerSummarySchema = z.object({
  missCount: z.number(),
  interviewId: z.string(),
  answeredAt: timestampSchema,
  gapStatus: gapStatusSchema,
});
type AnswerSummary = z.infer<typeof answerSummarySchema>;

/** Keyed by question id. It is derived from the answers, so that listing gaps reads none of them. */
export const gapIndexSchema = z.record(z.string(), answerSummarySchema);
export type GapIndex = z.infer<typeof gapIndexSchema>;

export interface Gap extends AnswerSummary {
  question: ResolvedQuestion;
}

export function isMiss(gapStatus: GapStatus): boolean {
  return gapStatus === 'open' || gapStatus === 'added';
}

/** `interview` must be later than every interview already in `gapIndex`. */
export function indexAnswers(
  gapIndex: GapIndex,
  interview: Interview,
  answers: InterviewAnswer[],
): GapIndex {
  const nextIndex = { ...gapIndex };
  for (const { questionId, gapStatus } of answers) {
    nextIndex[questionId] = {
      missCount: (gapIndex[questionId]?.missCount ?? 0) + (isMiss(gapStatus) ? 1 : 0),
      interviewId: interview.id,
      answeredAt: interview.startedAt,
      gapStatus,
    };
  }
  return nextIndex;
}

/** Applies the new `gapStatus` of an indexed answer that was a miss. */
export function reindexAnswer(gapIndex: GapIndex, answer: InterviewAnswer): GapIndex {
  const summary = gapIndex[answer.questionId];
  if (!summary) {
    return gapIndex;
  }
  const missCount = isMiss(answer.gapStatus) ? summary.missCount : summary.missCount - 1;
  const gapStatus =
    summary.interviewId === answer.interviewId ? answer.gapStatus : summary.gapStatus;
  return { ...gapIndex, [answer.questionId]: { ...summary, missCount, gapStatus } };
}

function isRecalledOnLaterDay(card: CardState | null, answeredAt: number): boolean {
  return (
    card?.lastRecalledAt !== undefined && card.lastRecalledAt >= getLocalDay(answeredAt).endsAt
  );
}

/** The questions of `deck` that still need another round, most often missed first. */
export function listGaps(gapIndex: GapIndex, deck: Deck): Gap[] {
  const gaps: Gap[] = [];
  for (const { question, card } of deck.entries) {
    const summary = gapIndex[question.id];
    if (summary && isMiss(summary.gapStatus) && !isRecalledOnLaterDay(card, summary.answeredAt)) {
      gaps.push({ ...summary, question });
    }
  }
  return gaps.sort((first, second) => second.missCount - first.missCount);
}
