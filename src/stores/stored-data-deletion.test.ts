import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import {
  gradeCard,
  launchStores,
  readUserData,
  relaunchStores,
  startInterview,
} from '@test/launch-stores';

import { WRITE_RETRY_DELAY_MS } from './persistence/database';

const RETAINED_KEYS = [
  'format-version',
  'settings',
  'entitlement',
  'content/officeholders.json',
  'content/questions/2008.json',
  'content/questions/2025.json',
];

describe('deleteAllData', () => {
  let launch: Awaited<ReturnType<typeof launchStores>>;

  beforeEach(async () => {
    launch = await launchStores(FORMAT_VERSION_1_VALUES);
  });

  it('keeps only the entitlement, and the settings without the interview date', async () => {
    await launch.stores.deleteAllData();

    expect(await readUserData(launch.stores)).toEqual({
      settings: {
        testVersion: '2025',
        onboarded: true,
        diagnosticsEnabled: true,
        interviewDate: null,
        spokenMode: 'typed',
      },
      entitlement: {
        lifetimePro: true,
        freeFullInterviewUsed: true,
        transactionId: '2000000123456789',
      },
      location: null,
      events: [],
      cards: {},
      streaks: [],
      latestSession: null,
      interviews: [],
      answers: [],
      gapIndex: {},
    });
  });

  it('removes the transcripts and the quarantined values from storage', async () => {
    await launch.stores.deleteAllData();

    expect(await launch.storage.getAllKeys()).toEqual(RETAINED_KEYS);
  });

  it('works on a full disk', async () => {
    launch.storage.writeError = new Error('disk full');

    await launch.stores.deleteAllData();

    expect(await launch.storage.getAllKeys()).toEqual(RETAINED_KEYS);
  });

  it('drops the values that were waiting for a retry', async () => {
    const { stores, storage } = launch;
    storage.writeError = new Error('disk full');
    startInterview(stores, 'quick', 3);
    await stores.deleteAllData();

    storage.writeError = null;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await storage.getAllKeys()).toEqual(RETAINED_KEYS);
  });

  it('does not write deleted events back with one that is recorded during the removal', async () => {
    const { stores, storage } = launch;
    const { multiRemove } = storage;
    jest.spyOn(storage, 'multiRemove').mockImplementationOnce((keys) => {
      stores.diagnostics.getState().recordEvent('audioFail', 'during the removal');
      return multiRemove(keys);
    });

    await stores.deleteAllData();
    await stores.flushWrites();

    expect(storage.readJson('diagnostics')).toMatchObject([{ detail: 'during the removal' }]);
  });

  it('rejects when the keys cannot be removed', async () => {
    jest.spyOn(launch.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await expect(launch.stores.deleteAllData()).rejects.toThrow('I/O error');
  });

  it('does not delete what the user does after a failed attempt', async () => {
    const { services, stores, storage } = launch;
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
    await Promise.allSettled([stores.deleteAllData()]);

    gradeCard(stores, 5, 'good');

    const { cards } = (await relaunchStores(services)).study.getState();
    expect(Object.keys(cards)).toEqual(['2025-005']);
  });
});
