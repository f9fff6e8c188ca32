import { z } from 'zod';

import { interviewSchema, type Interview } from '@/domain/interview/interview';
import {
  createInterviewAnswer,
  gapStatusSchema,
  verdictSchema,
  type InterviewAnswer,
} from '@/domain/interview/interview-answer';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import type { StorageWriter } from '../persistence/storage-writer';
import { readRecord, type StoredRecord } from '../persistence/stored-record';

export const INTERVIEW_KEY_PREFIX = 'interview/';

export interface InterviewRecord {
  interview: Interview;
  answers: InterviewAnswer[];
}

const textListSchema = z.array(z.string());

/** An answer is stored as a row: field names would double its size, and Android allows 6 MB by default. */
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
  storage: KeyValueStorage,
  interviewId: string,
): Promise<InterviewRecord | null> {
  const stored = await readRecord(storage, getStoredRecord(interviewId));
  if (!stored) {
    return null;
  }
  const answers = stored.answerRows.map((row) => decodeAnswer(interviewId, row));
  return { interview: stored.interview, answers };
}

export function writeInterviewRecord(
  writer: StorageWriter,
  { interview, answers }: InterviewRecord,
): void {
  writer.writeRecord(getStoredRecord(interview.id), {
    interview,
    answerRows: answers.map(encodeAnswer),
  });
}
