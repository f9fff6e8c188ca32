import { millisecondsInDay } from 'date-fns/constants';

import { getFeedDate } from '@/domain/officeholders/officeholder';
import { createStoreServices, type FakeStoreServices } from '@test/store-services';

import { BUNDLED_BANKS, BUNDLED_FEED } from './bundled-content';
import { loadContentStore, type ContentState } from './content-store';

// Later than any bundled feed, so that a content update does not change these tests.
const NOW = Date.parse('2040-06-15T10:00');
const FEED_PATH = 'officeholders.json';
const BANK_PATH = 'questions/2025.json';
const ALL_PATHS = [FEED_PATH, 'questions/2008.json', BANK_PATH];

let services: FakeStoreServices;

function createFeed(updatedAt: string) {
  return BUNDLED_FEED.map((officeholder) => ({ ...officeholder, updatedAt }));
}

function createBank(topic: string) {
  return BUNDLED_BANKS['2025'].map((question) => ({ ...question, topic }));
}

function getTopic({ banks }: ContentState) {
  return banks['2025'][0].topic;
}

/** Launches and refreshes after `elapsedMs`. `services.requestedPaths` lists this launch only. */
async function launchAfter(elapsedMs: number) {
  jest.setSystemTime(Date.now() + elapsedMs);
  services.requestedPaths.length = 0;
  const store = await loadContentStore(services);
  await store.getState().refreshContent();
  return store.getState();
}

function downloadFile(path: string, response: unknown) {
  services.hostedFiles.set(path, response);
  return launchAfter(2 * millisecondsInDay);
}

function launchOffline() {
  services.hostedFiles.clear();
  return launchAfter(2 * millisecondsInDay);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  services = createStoreServices();
  services.hostedFiles.set(FEED_PATH, createFeed('2040-06-01'));
  services.hostedFiles.set('questions/2008.json', BUNDLED_BANKS['2008']);
  services.hostedFiles.set(BANK_PATH, createBank('Cached'));
  await launchAfter(0);
});

describe('a question bank', () => {
  it('is replaced by a valid download', async () => {
    expect(getTopic(await downloadFile(BANK_PATH, createBank('Newer')))).toBe('Newer');
  });

  it('stays cached when the request fails', async () => {
    expect(getTopic(await launchOffline())).toBe('Cached');
  });

  it.each([
    ['not a list', { error: 'not found' }],
    ['empty', []],
    ['short', createBank('Newer').slice(0, 127)],
    ['invalid', createBank('')],
    ['of the other test version', BUNDLED_BANKS['2008']],
  ])('stays cached when the download is %s', async (_name, response) => {
    const states = [await downloadFile(BANK_PATH, response), await launchOffline()];

    expect(states.map(getTopic)).toEqual(['Cached', 'Cached']);
  });

  it('is used even when it cannot be cached', async () => {
    services.storage.writeError = new Error('disk full');

    expect(getTopic(await downloadFile(BANK_PATH, createBank('Newer')))).toBe('Newer');
  });

  it('takes no space while it equals the bundled one', () => {
    expect(services.storage.readJson('content/questions/2008.json').items).toBeNull();
  });
});

describe('the officeholder feed', () => {
  it('is replaced by a newer one', async () => {
    const { feed } = await downloadFile(FEED_PATH, createFeed('2040-06-10'));

    expect(getFeedDate(feed)).toBe('2040-06-10');
  });

  it('is replaced by a correction with the same date', async () => {
    const [first, ...others] = createFeed('2040-06-01');

    const { feed } = await downloadFile(FEED_PATH, [{ ...first, name: 'Jane Doe' }, ...others]);

    expect(feed[0].name).toBe('Jane Doe');
  });

  it.each([
    ['older', createFeed('2040-05-31')],
    ['dated in the future', createFeed('2400-06-10')],
    ['short', createFeed('2040-06-10').slice(0, 300)],
    ['empty', []],
  ])('stays cached when the download is %s', async (_name, response) => {
    const states = [await downloadFile(FEED_PATH, response), await launchOffline()];

    expect(states.map(({ feed }) => getFeedDate(feed))).toEqual(['2040-06-01', '2040-06-01']);
  });

  it('is not replaced by an older one while the clock is a year back', async () => {
    jest.setSystemTime(new Date('2039-06-15T10:00'));

    const { feed } = await downloadFile(FEED_PATH, createFeed('2040-05-31'));

    expect(getFeedDate(feed)).toBe('2040-06-01');
  });

  it('is corrected after a misdated one arrived while the clock was a year ahead', async () => {
    jest.setSystemTime(new Date('2041-06-15T10:00'));
    await downloadFile(FEED_PATH, createFeed('2041-06-10'));
    jest.setSystemTime(NOW);

    const { feed } = await downloadFile(FEED_PATH, createFeed('2040-06-10'));

    expect(getFeedDate(feed)).toBe('2040-06-10');
  });
});

describe('refreshContent', () => {
  it.each([
    ['nothing 24 hours after a download', millisecondsInDay, []],
    ['every file after more than 24 hours', millisecondsInDay + 1, ALL_PATHS],
    ['every file after the clock is set back a year', -365 * millisecondsInDay, ALL_PATHS],
  ])('requests %s', async (_name, elapsedMs, expectedPaths) => {
    await launchAfter(elapsedMs);

    expect(services.requestedPaths).toEqual(expectedPaths);
  });

  it('requests again at once only the file that failed', async () => {
    await downloadFile(BANK_PATH, []);

    await launchAfter(0);

    expect(services.requestedPaths).toEqual([BANK_PATH]);
  });

  it('sends no second request while one is in progress', async () => {
    services = createStoreServices();
    const { refreshContent } = (await loadContentStore(services)).getState();

    await Promise.all([refreshContent(), refreshContent()]);

    expect(services.requestedPaths).toEqual(ALL_PATHS);
  });
});

describe.each([
  '{"appVersion":"1.0.0","items":[{',
  'null',
  `{"appVersion":"1.0.0","fetchedAt":${NOW},"items":[]}`,
])('the corrupt cache entry %s', (json) => {
  beforeEach(() => {
    ALL_PATHS.forEach((path) => services.storage.values.set(`content/${path}`, json));
  });

  it('gives way to the bundled content', async () => {
    const { banks, feed } = await launchOffline();

    expect({ banks, feed }).toEqual({ banks: BUNDLED_BANKS, feed: BUNDLED_FEED });
  });

  it('is downloaded again at once', async () => {
    await launchAfter(0);

    expect(services.requestedPaths).toEqual(ALL_PATHS);
  });
});

describe('after an app update', () => {
  beforeEach(() => {
    services.appVersion = '1.1.0';
  });

  it('every file is downloaded again at once', async () => {
    await launchAfter(0);

    expect(services.requestedPaths).toEqual(ALL_PATHS);
  });

  it('the bundled bank replaces the cached one', async () => {
    expect((await launchOffline()).banks['2025']).toBe(BUNDLED_BANKS['2025']);
  });

  it('a cached feed that is newer than the bundled one stays', async () => {
    expect(getFeedDate((await launchOffline()).feed)).toBe('2040-06-01');
  });

  it.each([
    ['older', createFeed('2020-01-01')],
    ['invalid', [{ role: 'senator' }]],
  ])('the bundled feed replaces a cached one that is %s', async (_name, items) => {
    const entry = { appVersion: '1.0.0', fetchedAt: NOW, items };
    services.storage.values.set(`content/${FEED_PATH}`, JSON.stringify(entry));

    expect((await launchOffline()).feed).toBe(BUNDLED_FEED);
  });
});
