import type { Interview } from '@/domain/interview/interview';
import {
  createInterviewHistory,
  type InterviewHistory,
} from '@/domain/interview/interview-history';

/** Adds `interview` as the newest, without filtering the earlier ones again. */
export function extendHistory(history: InterviewHistory, interview: Interview): InterviewHistory {
  const added = createInterviewHistory([interview]);
  return {
    closed: added.closed.concat(history.closed),
    listed: added.listed.concat(history.listed),
    finished: {
      full: added.finished.full.concat(history.finished.full),
      quick: added.finished.quick.concat(history.finished.quick),
    },
    passedCount: added.passedCount + history.passedCount,
  };
}
