import { range } from 'es-toolkit';

import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import { launchStores, readUserData } from '@test/launch-stores';
import { createStoreServices } from '@test/store-services';

import { loadStores } from '../stores';

/** Launches once for each read of a launch, with only that read failing. */
async function failEachRead(storedValues: Record<string, string>) {
  const { readCount } = (await launchStores(storedValues)).storage;
  const launches = range(readCount).map(async (failedReadIndex) => {
    const services = createStoreServices(storedValues);
    services.storage.failedReadIndex = failedReadIndex;
    return { storage: services.storage, stores: await loadStores(services).catch(() => null) };
  });
  await jest.runAllTimersAsync();
  return Promise.all(launches);
}

describe.each([
  ['valid data', FORMAT_VERSION_1_VALUES],
  [
    'data that needs recovery',
    { ...FORMAT_VERSION_1_VALUES, cards: '{"', 'interview-index/0': '[{', 'gap-index': '{"' },
  ],
])('a failed read at the launch of %s', (_name, storedValues) => {
  it('leaves storage unchanged when it stops the launch', async () => {
    const failedLaunches = (await failEachRead(storedValues)).filter(({ stores }) => !stores);

    expect.hasAssertions();
    for (const { storage } of failedLaunches) {
      expect(storage.readValues()).toEqual(storedValues);
    }
  });

  it('lets the launch go on, with all user data, only for the three content files', async () => {
    const expectedData = await readUserData((await launchStores(storedValues)).stores);

    const launches = (await failEachRead(storedValues)).filter(({ stores }) => stores);

    const outcomes = await Promise.all(launches.map(({ stores }) => readUserData(stores)));
    expect(outcomes).toEqual([expectedData, expectedData, expectedData]);
  });
});

describe('a failed read of an interview record', () => {
  async function failRecordRead() {
    const { stores, storage } = await launchStores(FORMAT_VERSION_1_VALUES);
    storage.failedReadIndex = storage.readCount;
    const [read] = await Promise.allSettled([
      stores.interview.getState().loadRecord('failed-full'),
    ]);
    return { stores, read };
  }

  it('rejects loadRecord', async () => {
    expect((await failRecordRead()).read.status).toBe('rejected');
  });

  it('can be retried', async () => {
    const { stores } = await failRecordRead();

    await stores.interview.getState().loadRecord('failed-full');

    expect(stores.interview.getState().records['failed-full'].answers).toHaveLength(5);
  });

  it('keeps its gaps open', async () => {
    const { stores } = await failRecordRead();

    stores.interview.getState().addGapsToStudy('failed-full', ['2008-002']);

    expect(stores.interview.getState().gapIndex['2008-002'].gapStatus).toBe('open');
  });
});
