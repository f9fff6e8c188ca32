import { isEqual, range, uniqWith } from 'es-toolkit';

import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import {
  gradeCard,
  launchStores,
  readUserData,
  relaunchStores,
  startInterview,
} from '@test/launch-stores';
import { createStoreServices } from '@test/store-services';

import { WRITE_RETRY_DELAY_MS } from '../persistence/database';
import { loadStores } from '../stores';

async function launchOnFullDisk(storedValues: Record<string, string>) {
  const services = createStoreServices(storedValues);
  services.storage.writeError = new Error('disk full');
  const stores = await loadStores(services);
  await stores.flushWrites();
  return { services, stores, storage: services.storage };
}

async function addGapsAndRelaunch(freeLength: number) {
  const { services, stores, storage } = await launchStores(FORMAT_VERSION_1_VALUES);
  await stores.interview.getState().loadRecord('failed-full');
  storage.capacity = storage.getSize() + freeLength;
  stores.interview.getState().addGapsToStudy('failed-full', ['2008-002', '2008-003']);
  return readUserData(await relaunchStores(services));
}

describe('on a full disk', () => {
  it('launch opens all data, even when it has recovery to store', async () => {
    const { stores: expectedStores } = await launchStores(FORMAT_VERSION_1_VALUES);

    const { stores } = await launchOnFullDisk({ ...FORMAT_VERSION_1_VALUES, 'gap-index': '{' });

    expect(await readUserData(stores)).toEqual(await readUserData(expectedStores));
  });

  it('a corrupt value stays under its key until it can be quarantined', async () => {
    const { storage } = await launchOnFullDisk({ location: '{"state"' });

    expect(storage.readValues()).toEqual({ location: '{"state"' });
  });

  it('everything that the user did is stored once there is space', async () => {
    const { services, stores, storage } = await launchOnFullDisk(FORMAT_VERSION_1_VALUES);
    gradeCard(stores, 1, 'good');
    startInterview(stores, 'full', 9);
    stores.location.getState().saveLocation(null);
    await stores.flushWrites();

    storage.writeError = null;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await readUserData(await relaunchStores(services))).toEqual(await readUserData(stores));
  });

  it('an action is stored whole or not at all, however much space is left', async () => {
    const outcomes = await Promise.all(range(0, 5000, 50).map(addGapsAndRelaunch));

    const summaries = uniqWith(outcomes, isEqual).map(({ cards, gapIndex }) => [
      cards['2008-002']?.lapses,
      gapIndex['2008-002'].gapStatus,
    ]);
    expect(summaries).toEqual([
      [undefined, 'open'],
      [1, 'added'],
    ]);
  });
});
