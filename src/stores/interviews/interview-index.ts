import { chunk, difference, partition, range, sortBy } from 'es-toolkit';
import { z } from 'zod/v4';

import { interviewSchema, type Interview } from '@/domain/interview/interview';

import {
  INTERVIEW_KEY_PREFIX,
  readInterviewRecords,
  type InterviewRecord,
} from './interview-record';
import type { Database } from '../persistence/database';
import { readRecord, writeRecord, type StoredRecord } from '../persistence/stored-record';

// Summaries are stored in the order in which their interviews closed, whatever the clock said. They
// are paged, so that a write does not grow with the history or reach Android's 2 MB row limit.
const PAGE_KEY_PREFIX = 'interview-index/';
const PAGE_SIZE = 100;
const pageSchema = z.array(interviewSchema);

interface InterviewIndex {
  /** Closed interviews, newest first. */
  interviews: Interview[];
  /** Interviews that were in progress when the app was killed. */
  openRecords: InterviewRecord[];
}

function getPageRecord(pageIndex: number): StoredRecord<Interview[]> {
  return { key: `${PAGE_KEY_PREFIX}${pageIndex}`, schema: pageSchema, defaultValue: [] };
}

function listKeySuffixes(keys: string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Writes the page that holds `interviews[0]`. `interviews` is the whole history, newest first. */
export function writeLastPage(database: Database, interviews: Interview[]): void {
  const pageIndex = Math.floor((interviews.length - 1) / PAGE_SIZE);
  const page = interviews.slice(0, interviews.length - pageIndex * PAGE_SIZE).reverse();
  writeRecord(database, getPageRecord(pageIndex), page);
}

/** `interviews` is oldest first. */
function replacePages(database: Database, oldPageCount: number, interviews: Interview[]): void {
  for (const pageIndex of range(oldPageCount)) {
    database.setItem(getPageRecord(pageIndex).key, null);
  }
  for (const [pageIndex, page] of chunk(interviews, PAGE_SIZE).entries()) {
    writeRecord(database, getPageRecord(pageIndex), page);
  }
}

/** Reads only the records that the index lacks: open ones, and those of a corrupt page. */
export async function loadInterviewIndex(database: Database): Promise<InterviewIndex> {
  const keys = await database.listKeys();
  const pageCount = Math.max(-1, ...listKeySuffixes(keys, PAGE_KEY_PREFIX).map(Number)) + 1;
  const pages = await Promise.all(
    range(pageCount).map((pageIndex) => readRecord(database, getPageRecord(pageIndex))),
  );
  let interviews = pages.flat();

  const unindexedIds = difference(
    listKeySuffixes(keys, INTERVIEW_KEY_PREFIX),
    interviews.map((interview) => interview.id),
  );
  const [openRecords, closedRecords] = partition(
    await readInterviewRecords(database, unindexedIds),
    (record) => record.interview.status === 'inProgress',
  );

  // `writeLastPage` requires that every earlier page is full.
  const hasShortPage = pages.slice(0, -1).some((page) => page.length !== PAGE_SIZE);
  if (hasShortPage || closedRecords.length > 0) {
    const recoveredInterviews = closedRecords.map((record) => record.interview);
    interviews = sortBy([...interviews, ...recoveredInterviews], ['startedAt']);
    replacePages(database, pageCount, interviews);
  }
  return { interviews: interviews.reverse(), openRecords };
}
