import { gapIndexSchema, indexAnswers, type GapIndex } from '@/domain/interview/gaps';
import type { Interview } from '@/domain/interview/interview';

import { readInterviewRecords } from './interview-record';
import type { Database } from '../persistence/database';
import { readRecord, writeRecord, type StoredRecord } from '../persistence/stored-record';

const GAP_INDEX_RECORD: StoredRecord<GapIndex | null> = {
  key: 'gap-index',
  schema: gapIndexSchema,
  defaultValue: null,
};

export function writeGapIndex(database: Database, gapIndex: GapIndex): void {
  writeRecord(database, GAP_INDEX_RECORD, gapIndex);
}

/** A corrupt index is rebuilt from the records of `interviews`, which is newest first. */
export async function loadGapIndex(database: Database, interviews: Interview[]): Promise<GapIndex> {
  const storedIndex = await readRecord(database, GAP_INDEX_RECORD);
  if (storedIndex) {
    return storedIndex;
  }
  const interviewIds = interviews.map((interview) => interview.id).reverse();
  let gapIndex: GapIndex = {};
  for (const { interview, answers } of await readInterviewRecords(database, interviewIds)) {
    gapIndex = indexAnswers(gapIndex, interview, answers);
  }
  if (interviews.length > 0) {
    writeGapIndex(database, gapIndex);
  }
  return gapIndex;
}
