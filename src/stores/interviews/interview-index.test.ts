import { omit, range } from 'es-toolkit';

import {
  launchStores,
  listInterviewIds,
  relaunchStores,
  startInterview,
} from '@test/launch-stores';
import { createStoreServices } from '@test/store-services';

import { loadStores, type Stores } from '../stores';

/** Returns the ids, newest first. */
function finishRounds(stores: Stores, roundCount: number) {
  const interviewIds = range(roundCount).map(() => {
    jest.advanceTimersByTime(1000);
    return startInterview(stores, 'quick', 3);
  });
  return interviewIds.reverse();
}

async function launchWithRounds(roundCount: number) {
  const launch = await launchStores();
  const interviewIds = finishRounds(launch.stores, roundCount);
  await launch.stores.flushWrites();
  return { ...launch, interviewIds };
}

describe('the interview index', () => {
  it.each([1, 99, 100, 101, 200, 201])('lists %i rounds after a relaunch', async (roundCount) => {
    const { services, interviewIds } = await launchWithRounds(roundCount);

    expect(listInterviewIds(await relaunchStores(services))).toEqual(interviewIds);
  });

  it('lets launch read no transcript', async () => {
    const services = createStoreServices((await launchWithRounds(101)).storage.readValues());
    const getItem = jest.spyOn(services.storage, 'getItem');

    await loadStores(services);

    const readKeys = getItem.mock.calls.flat().filter((key) => key.startsWith('interview'));
    expect(readKeys).toEqual(['interview-index/0', 'interview-index/1']);
  });

  it('writes only its last page when a round ends', async () => {
    const { stores, storage } = await launchWithRounds(201);
    const multiSet = jest.spyOn(storage, 'multiSet');

    const [interviewId] = finishRounds(stores, 1);
    await stores.flushWrites();

    expect(multiSet.mock.calls.flat(2).map(([key]) => key)).toEqual([
      'journal',
      `interview/${interviewId}`,
      'gap-index',
      'interview-index/2',
    ]);
  });

  it.each([0, 1, 2])('rebuilds a lost page %i from the records', async (pageIndex) => {
    const { storage, interviewIds } = await launchWithRounds(201);

    const { stores } = await launchStores(
      omit(storage.readValues(), [`interview-index/${pageIndex}`]),
    );

    expect(listInterviewIds(stores)).toEqual(interviewIds);
  });

  it('keeps every other round when one is lost from both its page and its record', async () => {
    const { storage, interviewIds } = await launchWithRounds(101);
    storage.values.delete(`interview/${interviewIds.at(-1)}`);
    storage.values.set(
      'interview-index/0',
      JSON.stringify(storage.readJson('interview-index/0').slice(1)),
    );
    const { services, stores } = await launchStores(storage.readValues());

    const newIds = finishRounds(stores, 1);

    expect(listInterviewIds(await relaunchStores(services))).toEqual([
      ...newIds,
      ...interviewIds.slice(0, -1),
    ]);
  });
});
