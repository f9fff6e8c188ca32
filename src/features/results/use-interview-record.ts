import { useCallback, useEffect, useState } from 'react';

import { useInterviewStore } from '@/hooks/app-context';
import type { InterviewRecord } from '@/stores/interviews/interview-record';

type ReadStatus = 'loading' | 'done' | 'failed';

interface InterviewRecordQuery {
  /** Undefined after a completed read when the stored record is corrupt. */
  record: InterviewRecord | undefined;
  readStatus: ReadStatus;
  retryRead: () => void;
}

export function useInterviewRecord(interviewId: string): InterviewRecordQuery {
  const record = useInterviewStore((state) => state.records[interviewId]);
  const loadRecord = useInterviewStore((state) => state.loadRecord);
  const [readStatus, setReadStatus] = useState<ReadStatus>('loading');

  const startRead = useCallback(() => {
    loadRecord(interviewId).then(
      () => setReadStatus('done'),
      () => setReadStatus('failed'),
    );
  }, [loadRecord, interviewId]);

  useEffect(() => {
    if (!record) {
      startRead();
    }
  }, [record, startRead]);

  return { record, readStatus, retryRead: startRead };
}
