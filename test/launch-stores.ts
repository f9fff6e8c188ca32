import { range, sortBy } from 'es-toolkit';

import type { InterviewKind } from '@/domain/interview/interview';
import type { Verdict } from '@/domain/interview/interview-answer';
import { createQuestionId } from '@/domain/questions/question';
import type { Grade } from '@/domain/scheduling/card-state';
import { createDeck } from '@/domain/scheduling/deck';
import { loadStores, type Stores } from '@/stores/stores';

import { createStoreServices, type FakeStoreServices } from './store-services';
import { TEST_NOW } from './test-content';

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
});

/** Launches the stores, without screens, on storage that holds `storedValues`. */
export async function launchStores(storedValues: Record<string, string> = {}) {
  const services = createStoreServices(storedValues);
  const stores = await loadStores(services);
  await stores.flushWrites();
  return { services, stores, storage: services.storage };
}

/** Lets the writes in progress end, then launches new stores on a copy of the storage. */
export async function relaunchStores({ storage }: FakeStoreServices) {
  await jest.advanceTimersByTimeAsync(0);
  return (await launchStores(storage.readValues())).stores;
}

/** Everything that the user has stored, the answers of every interview included. */
export async function readUserData(stores: Stores) {
  const { history, gapIndex, loadRecord } = stores.interview.getState();
  await Promise.all(history.closed.map((interview) => loadRecord(interview.id)));
  const { cards, streaks, latestSession } = stores.study.getState();
  const records = Object.values(stores.interview.getState().records);
  return {
    settings: stores.settings.getState().settings,
    entitlement: stores.entitlement.getState().entitlement,
    location: stores.location.getState().location,
    events: stores.diagnostics.getState().events,
    cards,
    streaks,
    latestSession,
    interviews: history.closed,
    answers: sortBy(
      records.flatMap((record) => record.answers),
      ['id'],
    ),
    gapIndex,
  };
}

export function gradeCard(stores: Stores, questionNumber: number, grade: Grade) {
  const { testVersion } = stores.settings.getState().settings;
  const questions = stores.resolvedContent.getState().questions[testVersion];
  const { entries } = createDeck(questions, stores.study.getState().cards, null);
  return stores.study.getState().gradeCard(entries[questionNumber - 1], grade, null);
}

/** Answers the next `answerCount` questions, in official order. */
export function saveAnswers(
  stores: Stores,
  interviewId: string,
  verdict: Verdict,
  answerCount = 1,
) {
  const { records, saveAnswer } = stores.interview.getState();
  const { interview, answers } = records[interviewId];
  for (const index of range(answerCount)) {
    saveAnswer(interviewId, {
      questionId: createQuestionId(interview.testVersion, answers.length + index + 1),
      transcript: 'spoken answer',
      verdict,
      matchedAnswers: [],
      matchedSpans: [],
      missingAnswers: [],
      acceptedNames: [],
      coachingNote: '',
      helpUsed: false,
    });
  }
}

/** Starts a round of the 2025 test, misses its first `missCount` questions and returns its id. */
export function startInterview(stores: Stores, kind: InterviewKind, missCount = 0) {
  const { id } = stores.interview.getState().startInterview(kind, '2025');
  saveAnswers(stores, id, 'missing', missCount);
  return id;
}

export function listInterviewIds(stores: Stores) {
  return stores.interview.getState().history.closed.map((interview) => interview.id);
}
