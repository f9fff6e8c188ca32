import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import seedrandom from 'seedrandom';

import { getCalendarDate } from '@/domain/calendar/calendar-date';
import { createLocation, type Residence } from '@/domain/officeholders/location';
import { selectCurrentOfficeholders } from '@/domain/officeholders/officeholder';
import { resolveQuestion } from '@/domain/officeholders/resolve-question';
import { createQuestionId } from '@/domain/questions/question';
import type { TestVersion } from '@/domain/questions/test-version';
import type { StoreServices } from '@/stores/store-context';
import { loadStores } from '@/stores/stores';

import { simulateRound, simulateStudyDay } from './simulated-user';

const ROUND_INTERVAL_MS = 20 * millisecondsInHour;
const FIRST_ACCURACY = 0.4;
const LAST_ACCURACY = 0.8;

export interface SampleOptions {
  testVersion?: TestVersion;
  /** Consecutive days of study, ending yesterday. */
  studyDayCount?: number;
  fullInterviewCount?: number;
  quickRoundCount?: number;
  /** Cards that Study shows first, in this order. */
  dueQuestionNumbers?: number[];
  isUnlocked?: boolean;
  daysUntilInterview?: number;
  residence?: Residence;
}

/** Fills empty storage with the history of a seeded, simulated user, through the real stores. */
export async function writeSampleData(
  services: StoreServices,
  options: SampleOptions,
): Promise<void> {
  const {
    testVersion = '2025',
    studyDayCount = 0,
    fullInterviewCount = 0,
    quickRoundCount = 0,
  } = options;
  const { isUnlocked, daysUntilInterview, residence = null, dueQuestionNumbers = [] } = options;
  const endsAt = services.clock.getNow();
  let now = endsAt;
  const random = seedrandom('sample-data');
  const stores = await loadStores({ ...services, clock: { getNow: () => now } });
  const { banks, feed } = stores.content.getState();
  const officeholders = selectCurrentOfficeholders(feed, getCalendarDate(endsAt));
  const questions = banks[testVersion].map((question) =>
    resolveQuestion(question, residence, officeholders),
  );

  const interviewDate =
    daysUntilInterview === undefined ? null : getCalendarDate(addDays(endsAt, daysUntilInterview));
  stores.settings.getState().updateSettings({ onboarded: true, testVersion, interviewDate });
  if (residence) {
    stores.location.getState().saveLocation(createLocation(residence, officeholders, now));
  }

  for (const dayOffset of range(-studyDayCount, 0)) {
    now = addDays(endsAt, dayOffset).getTime();
    simulateStudyDay(stores, questions, now, random);
  }

  const roundCount = quickRoundCount + fullInterviewCount;
  for (const index of range(roundCount)) {
    now = endsAt - (roundCount - index) * ROUND_INTERVAL_MS;
    const accuracy = FIRST_ACCURACY + ((LAST_ACCURACY - FIRST_ACCURACY) * (index + 1)) / roundCount;
    const interview = stores.interview
      .getState()
      .startInterview(index < quickRoundCount ? 'quick' : 'full', testVersion);
    await simulateRound(stores, interview, questions, accuracy, random);
  }

  for (const [index, questionNumber] of dueQuestionNumbers.entries()) {
    now = endsAt - millisecondsInHour + index;
    stores.study.getState().scheduleMissedCards([createQuestionId(testVersion, questionNumber)]);
  }

  if (isUnlocked) {
    await stores.entitlement
      .getState()
      .applyOwnership({ lifetimePro: true, transactionId: 'sample-transaction' });
  }
  await stores.flushWrites();
}
