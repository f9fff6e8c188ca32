import { keyBy } from 'es-toolkit';
import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFullInterviewAccess } from '@/domain/billing/entitlement';
import { indexAnswers, isMiss, reindexAnswer, type GapIndex } from '@/domain/interview/gaps';
import {
  closeInterview,
  getOutcome,
  refundsFreeInterview,
  type Interview,
  type InterviewKind,
} from '@/domain/interview/interview';
import {
  createInterviewAnswer,
  type GapStatus,
  type GradedAnswer,
  type InterviewAnswer,
} from '@/domain/interview/interview-answer';
import {
  createInterviewHistory,
  extendHistory,
  type InterviewHistory,
} from '@/domain/interview/interview-history';
import type { TestVersion } from '@/domain/questions/test-version';

import type { EntitlementState } from '../entitlement-store';
import type { StoreContext } from '../store-context';
import type { StudyState } from '../study-store';
import { loadGapIndex, writeGapIndex } from './gap-index';
import { loadInterviewIndex, writeLastPage } from './interview-index';
import {
  readInterviewRecord,
  writeInterviewRecord,
  type InterviewRecord,
} from './interview-record';

export interface InterviewState {
  history: InterviewHistory;
  gapIndex: GapIndex;
  /** The records started or loaded since launch, by interview id. */
  records: Record<string, InterviewRecord>;
  startInterview: (kind: InterviewKind, testVersion: TestVersion) => Interview;
  /** Also closes the interview when `answer` decides its outcome. */
  saveAnswer: (interviewId: string, answer: GradedAnswer) => void;
  abandonOpenInterviews: () => void;
  /** Adds the record to `records`, unless it is absent or invalid. Rejects on a storage error. */
  loadRecord: (interviewId: string) => Promise<void>;
  /** Applies Again once for each missed answer to `questionIds`. Call `loadRecord` first. */
  addGapsToStudy: (interviewId: string, questionIds: string[]) => void;
  disputeAnswer: (interviewId: string, questionId: string) => void;
}

export async function loadInterviewStore(
  { services, database }: StoreContext,
  entitlementStore: StoreApi<EntitlementState>,
  studyStore: StoreApi<StudyState>,
): Promise<StoreApi<InterviewState>> {
  const storedIndex = await loadInterviewIndex(database);
  const storedGapIndex = await loadGapIndex(database, storedIndex.interviews);
  const lostRecordIds = new Set<string>();

  return createStore<InterviewState>((set, get) => {
    function saveRecord(record: InterviewRecord): void {
      writeInterviewRecord(database, record);
      set({ records: { ...get().records, [record.interview.id]: record } });
    }

    function saveGapIndex(gapIndex: GapIndex): void {
      writeGapIndex(database, gapIndex);
      set({ gapIndex });
    }

    function closeRecord({ interview: openInterview, answers }: InterviewRecord): void {
      const interview = closeInterview(openInterview, answers, services.clock.getNow());
      if (refundsFreeInterview(interview, answers.length)) {
        entitlementStore.getState().setFreeInterviewUsed(false);
      }
      saveRecord({ interview, answers });
      saveGapIndex(indexAnswers(get().gapIndex, interview, answers));
      const history = extendHistory(get().history, interview);
      writeLastPage(database, history.closed);
      set({ history });
    }

    function setGapStatus(
      record: InterviewRecord,
      targets: InterviewAnswer[],
      gapStatus: GapStatus,
    ): void {
      const answers = record.answers.map((answer) =>
        targets.includes(answer) ? { ...answer, gapStatus } : answer,
      );
      saveRecord({ ...record, answers });
      const changedAnswers = targets.map((answer) => ({ ...answer, gapStatus }));
      saveGapIndex(changedAnswers.reduce(reindexAnswer, get().gapIndex));
    }

    /** The gap index still lists the gaps of an interview whose record was corrupt. */
    function addIndexedGaps(questionIds: string[]): void {
      const gapIndex = { ...get().gapIndex };
      for (const questionId of questionIds) {
        const summary = gapIndex[questionId];
        if (summary?.gapStatus === 'open') {
          studyStore.getState().scheduleMissedCards([questionId]);
          gapIndex[questionId] = { ...summary, gapStatus: 'added' };
        }
      }
      saveGapIndex(gapIndex);
    }

    return {
      history: createInterviewHistory(storedIndex.interviews),
      gapIndex: storedGapIndex,
      records: keyBy(storedIndex.openRecords, (record) => record.interview.id),

      startInterview(kind, testVersion) {
        const { entitlement, setFreeInterviewUsed } = entitlementStore.getState();
        const interview: Interview = {
          id: nanoid(),
          testVersion,
          kind,
          startedAt: services.clock.getNow(),
          endedAt: null,
          status: 'inProgress',
          correctCount: 0,
          askedCount: 0,
          usesFreeInterview: kind === 'full' && getFullInterviewAccess(entitlement) === 'free',
        };
        saveRecord({ interview, answers: [] });
        if (interview.usesFreeInterview) {
          setFreeInterviewUsed(true);
        }
        return interview;
      },

      saveAnswer(interviewId, answer) {
        const record = get().records[interviewId];
        if (record?.interview.status !== 'inProgress') {
          return;
        }
        const answers = [...record.answers, createInterviewAnswer(interviewId, answer)];
        const verdicts = answers.map(({ verdict }) => verdict);
        if (getOutcome(record.interview, verdicts) === null) {
          saveRecord({ ...record, answers });
        } else {
          closeRecord({ ...record, answers });
        }
        studyStore.getState().extendStreak();
      },

      abandonOpenInterviews() {
        Object.values(get().records)
          .filter((record) => record.interview.status === 'inProgress')
          .forEach(closeRecord);
      },

      async loadRecord(interviewId) {
        if (get().records[interviewId]) {
          return;
        }
        const record = await readInterviewRecord(database, interviewId);
        if (record) {
          // A copy that was loaded and changed during the read takes precedence.
          set({ records: { [interviewId]: record, ...get().records } });
        } else {
          lostRecordIds.add(interviewId);
        }
      },

      addGapsToStudy(interviewId, questionIds) {
        const record = get().records[interviewId];
        if (record) {
          const targets = record.answers.filter(
            ({ questionId, gapStatus }) => gapStatus === 'open' && questionIds.includes(questionId),
          );
          studyStore.getState().scheduleMissedCards(targets.map(({ questionId }) => questionId));
          setGapStatus(record, targets, 'added');
        } else if (lostRecordIds.has(interviewId)) {
          addIndexedGaps(questionIds);
        }
      },

      disputeAnswer(interviewId, questionId) {
        const record = get().records[interviewId];
        if (!record) {
          return;
        }
        const targets = record.answers.filter(
          (answer) => answer.questionId === questionId && isMiss(answer.gapStatus),
        );
        setGapStatus(record, targets, 'disputed');
      },
    };
  });
}
