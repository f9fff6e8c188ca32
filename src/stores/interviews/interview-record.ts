import { compact } from 'es-toolkit';
import { z } from 'zod/v4';

import { interviewSchema, type Interview } from '@/domain/interview/interview';
import {
  createInterviewAnswer,
  gapStatusSchema,
  verdictSchema,
  type InterviewAnswer,
} from '@/domain/interview/interview-answer';

import type { Database } from '../persistence/database';
import { readRecord, writeRecord, type StoredRecord } from '../persistence/stored-record';

export const INTERVIEW_KEY_PREFIX = 'interview/';

export interface InterviewRecord {
  interview: Interview;
  answers: InterviewAnswer[];
}

const textListSchema = z.array(z.string());

/** An answer is stored as a row, because field names would double the size of the history. */
const answerRowSchema = z.tuple([
  z.string(), // questionId
  z.string(), // transcript
  verdictSchema,
  textListSchema, // matchedAnswers
  z.array(z.tuple([z.int(), z.int()])), // matchedSpans
  textListSchema, // missingAnswers
  textListSchema, // acceptedNames
  z.string(), // coachingNote
  z.boolean(), // helpUsed
  gapStatusSchema,
]);
type AnswerRow = z.infer<typeof answerRowSchema>;

const storedInterviewSchema = z.object({
  interview: interviewSchema,
  answerRows: z.array(answerRowSchema),
});
type StoredInterview = z.infer<typeof storedInterviewSchema>;

function encodeAnswer(answer: InterviewAnswer): AnswerRow {
  return [
    answer.questionId,
    answer.transcript,
    answer.verdict,
    answer.matchedAnswers,
    answer.matchedSpans.map(({ start, end }) => [start, end]),
    answer.missingAnswers,
    answer.acceptedNames,
    answer.coachingNote,
    answer.helpUsed,
    answer.gapStatus,
  ];
}

function decodeAnswer(interviewId: string, row: AnswerRow): InterviewAnswer {
  const answer = createInterviewAnswer(interviewId, {
    questionId: row[0],
    transcript: row[1],
    verdict: row[2],
    matchedAnswers: row[3],
    matchedSpans: row[4].map(([start, end]) => ({ start, end })),
    missingAnswers: row[5],
    acceptedNames: row[6],
    coachingNote: row[7],
    helpUsed: row[8],
  });
  return { ...answer, gapStatus: row[9] };
}

function getStoredRecord(interviewId: string): StoredRecord<StoredInterview | null> {
  return {
    key: INTERVIEW_KEY_PREFIX + interviewId,
    schema: storedInterviewSchema,
    defaultValue: null,
  };
}

/** Returns null when the record is absent or invalid. */
export async function readInterviewRecord(
  database: Database,
  interviewId: string,
): Promise<InterviewRecord | null> {
  const stored = await readRecord(database, getStoredRecord(interviewId));
  if (!stored) {
    return null;
  }
  const answers = stored.answerRows.map((row) => decodeAnswer(interviewId, row));
  return { interview: stored.interview, answers };
}

/** Leaves out the records that are absent or invalid. */
export async function readInterviewRecords(
  database: Database,
  interviewIds: string[],
): Promise<InterviewRecord[]> {
  return compact(await Promise.all(interviewIds.map((id) => readInterviewRecord(database, id))));
}

export function writeInterviewRecord(
  database: Database,
  { interview, answers }: InterviewRecord,
): void {
  writeRecord(database, getStoredRecord(interview.id), {
    interview,
    answerRows: answers.map(encodeAnswer),
  });
}
