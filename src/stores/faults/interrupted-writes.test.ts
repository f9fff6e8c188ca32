import { isEqual, uniqWith } from 'es-toolkit';

import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import {
  gradeCard,
  launchStores,
  readUserData,
  saveAnswers,
  startInterview,
} from '@test/launch-stores';
import { createStoreServices } from '@test/store-services';

import { loadStores, type Stores } from '../stores';

const PURCHASE = { lifetimePro: true, transactionId: '42' };
const FREE_USER_VALUES = {
  ...FORMAT_VERSION_1_VALUES,
  entitlement: '{"lifetimePro":false,"freeFullInterviewUsed":false,"transactionId":null}',
};

/** Brings the stores to the moment before an action, and returns that action. */
type PrepareAction = (stores: Stores) => () => unknown;

const ACTIONS: Record<string, PrepareAction> = {
  'a grade': (stores) => () => gradeCard(stores, 1, 'good'),
  'undoing a grade'(stores) {
    const review = gradeCard(stores, 1, 'good');
    return () => stores.study.getState().undoReview(review);
  },
  'the start of the free interview': (stores) => () => startInterview(stores, 'full'),
  'the answer after which the free interview counts'(stores) {
    const interviewId = startInterview(stores, 'full', 3);
    return () => saveAnswers(stores, interviewId, 'correct');
  },
  'the last answer of an interview'(stores) {
    const interviewId = startInterview(stores, 'full', 8);
    return () => saveAnswers(stores, interviewId, 'missing');
  },
  'adding gaps to Study'(stores) {
    const interviewId = startInterview(stores, 'full', 9);
    return () => stores.interview.getState().addGapsToStudy(interviewId, ['2025-001', '2025-004']);
  },
  'disputing an answer'(stores) {
    const interviewId = startInterview(stores, 'full', 9);
    return () => stores.interview.getState().disputeAnswer(interviewId, '2025-001');
  },
  'a purchase': (stores) => () => stores.entitlement.getState().applyOwnership(PURCHASE),
  'deleting all data': (stores) => stores.deleteAllData,
};

async function readAfterRelaunch(storedValues: Record<string, string>) {
  return readUserData((await launchStores(storedValues)).stores);
}

/** Runs the action, then relaunches on the storage as it was after each key that the action wrote. */
async function interruptAction(prepareAction: PrepareAction) {
  const { stores, storage } = await launchStores(FREE_USER_VALUES);
  const runAction = prepareAction(stores);
  await stores.flushWrites();
  const dataBefore = await readAfterRelaunch(storage.readValues());

  storage.isRecordingSnapshots = true;
  await runAction();
  await stores.flushWrites();
  storage.isRecordingSnapshots = false;

  // Launch does this too, so the data in memory is now what a relaunch should find.
  stores.interview.getState().abandonOpenInterviews();
  const outcomes = await Promise.all(storage.snapshots.map(readAfterRelaunch));
  return {
    dataBefore,
    dataAfter: await readUserData(stores),
    outcomes: uniqWith(outcomes, isEqual),
  };
}

describe('an app that is killed after any write', () => {
  it.each(Object.entries(ACTIONS))('has the whole effect of %s', async (_name, prepareAction) => {
    const { dataBefore, dataAfter, outcomes } = await interruptAction(prepareAction);

    expect(dataAfter).not.toEqual(dataBefore);
    expect(outcomes).toEqual([dataAfter]);
  });

  it.each([
    [3, false],
    [4, true],
  ])(
    'of abandoning the free interview at %i answers has freeFullInterviewUsed %s',
    async (answerCount, freeFullInterviewUsed) => {
      const { outcomes } = await interruptAction((stores) => {
        startInterview(stores, 'full', answerCount);
        return stores.interview.getState().abandonOpenInterviews;
      });

      expect(outcomes).toMatchObject([{ entitlement: { freeFullInterviewUsed } }]);
    },
  );

  it.each([
    ['a journal and an open interview', {}],
    ['corrupt indexes', { 'interview-index/0': '[{', 'gap-index': '{"' }],
  ])('of its recovery from %s recovers the same data again', async (_name, corruptValues) => {
    const services = createStoreServices({ ...FORMAT_VERSION_1_VALUES, ...corruptValues });
    services.storage.isRecordingSnapshots = true;
    const stores = await loadStores(services);
    await stores.flushWrites();

    const outcomes = await Promise.all(services.storage.snapshots.map(readAfterRelaunch));

    expect(uniqWith(outcomes, isEqual)).toEqual([await readUserData(stores)]);
  });
});
