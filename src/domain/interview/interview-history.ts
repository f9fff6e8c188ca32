import type { Interview, InterviewKind } from './interview';

/** The lists that screens show, built once per change so that no render scans the history. Newest first. */
export interface InterviewHistory {
  closed: Interview[];
  /** Without the rounds that were abandoned before the first answer. */
  listed: Interview[];
  /** Without any abandoned round. */
  finished: Record<InterviewKind, Interview[]>;
  /** Of full interviews only. */
  passedCount: number;
}

export function createInterviewHistory(closed: Interview[]): InterviewHistory {
  const finished = closed.filter((interview) => interview.status !== 'abandoned');
  const full = finished.filter((interview) => interview.kind === 'full');
  const quick = finished.filter((interview) => interview.kind === 'quick');
  return {
    closed,
    listed: closed.filter((interview) => interview.askedCount > 0),
    finished: { full, quick },
    passedCount: full.filter((interview) => interview.status === 'passed').length,
  };
}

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
