import { millisecondsInDay } from 'date-fns/constants';
import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { gapIndexSchema, indexAnswers, type GapIndex } from '@/domain/interview/gaps';
import { interviewSchema, type Interview } from '@/domain/interview/interview';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import type { StorageWriter } from '../persistence/storage-writer';
import { readRecord, type StoredRecord } from '../persistence/stored-record';
import type { StoreContext } from '../store-context';
import {
  INTERVIEW_KEY_PREFIX,
  readInterviewRecord,
  type InterviewRecord,
} from './interview-record';

// Summaries are stored in pages by start time, so that a write does not grow with the history and
// no value reaches Android's 2 MB row limit.
const PAGE_KEY_PREFIX = 'interview-index/';
const PAGE_DURATION_MS = 30 * millisecondsInDay;
const pageSchema = z.array(interviewSchema);

export const GAP_INDEX_RECORD: StoredRecord<GapIndex | null> = {
  key: 'gap-index',
  schema: gapIndexSchema,
  defaultValue: null,
};

interface InterviewIndex {
  /** Closed interviews, newest first. */
  interviews: Interview[];
  gapIndex: GapIndex;
  /** Interviews that were in progress when the app was killed. */
  openRecords: InterviewRecord[];
}

function getPageRecord(key: string): StoredRecord<Interview[]> {
  return { key, schema: pageSchema, defaultValue: [] };
}

function getPageNumber(interview: Interview): number {
  return Math.floor(interview.startedAt / PAGE_DURATION_MS);
}

function isOpen(record: InterviewRecord): boolean {
  return record.interview.status === 'inProgress';
}

function sortNewestFirst(interviews: Interview[]): Interview[] {
  return interviews.sort((first, second) => second.startedAt - first.startedAt);
}

/** Writes the page of `interviews` that holds `changedInterview`. */
export function writeIndexPage(
  writer: StorageWriter,
  interviews: Interview[],
  changedInterview: Interview,
): void {
  const pageNumber = getPageNumber(changedInterview);
  const page = interviews.filter((interview) => getPageNumber(interview) === pageNumber);
  writer.writeRecord(getPageRecord(`${PAGE_KEY_PREFIX}${pageNumber}`), page);
}

async function readInterviewRecords(
  storage: KeyValueStorage,
  interviewIds: string[],
): Promise<InterviewRecord[]> {
  return compact(await Promise.all(interviewIds.map((id) => readInterviewRecord(storage, id))));
}

function rebuildIndex(writer: StorageWriter, records: InterviewRecord[]): InterviewIndex {
  const closedRecords = records
    .filter((record) => !isOpen(record))
    .sort((first, second) => first.interview.startedAt - second.interview.startedAt);
  let gapIndex: GapIndex = {};
  for (const { interview, answers } of closedRecords) {
    gapIndex = indexAnswers(gapIndex, interview, answers);
  }
  writer.writeRecord(GAP_INDEX_RECORD, gapIndex);

  const interviews = sortNewestFirst(closedRecords.map((record) => record.interview));
  for (const interview of uniqBy(interviews, getPageNumber)) {
    writeIndexPage(writer, interviews, interview);
  }
  return { interviews, gapIndex, openRecords: records.filter(isOpen) };
}

/**
 * The interview records are the source of truth. A normal launch reads none of them; when an index
 * is corrupt or lacks a closed interview, both indexes are rebuilt from all of them.
 */
export async function loadInterviewIndex({
  services: { storage },
  writer,
}: StoreContext): Promise<InterviewIndex> {
  const keys = await storage.getAllKeys();
  const pageKeys = keys.filter((key) => key.startsWith(PAGE_KEY_PREFIX));
  const storedIds = keys
    .filter((key) => key.startsWith(INTERVIEW_KEY_PREFIX))
    .map((key) => key.slice(INTERVIEW_KEY_PREFIX.length));

  const gapIndex = await readRecord(storage, GAP_INDEX_RECORD);
  const pages = await Promise.all(pageKeys.map((key) => readRecord(storage, getPageRecord(key))));
  const interviews = sortNewestFirst(pages.flat());
  const indexedIds = new Set(interviews.map((interview) => interview.id));
  const unindexedIds = storedIds.filter((id) => !indexedIds.has(id));
  const unindexedRecords = await readInterviewRecords(storage, unindexedIds);

  const isGapIndexLost = gapIndex === null && interviews.length > 0;
  if (isGapIndexLost || !unindexedRecords.every(isOpen)) {
    return rebuildIndex(writer, await readInterviewRecords(storage, storedIds));
  }
  return { interviews, gapIndex: gapIndex ?? {}, openRecords: unindexedRecords };
}
