import { delay, range } from 'es-toolkit';

import { BUNDLED_BANKS } from './content/bundled-content';
import { createDownloadStore } from './download-store';

const CLIP_LATENCY_MS = 100;

/** Eight clips: seven of the questions, and one answer that they share. */
const QUESTIONS = range(7).map((index) => ({
  ...BUNDLED_BANKS['2025'][index],
  questionAudioUrl: `question-${index}`,
  answerAudioUrl: 'answer',
  videoUrl: null,
}));

function createFakeCache() {
  const cache = {
    cachedUrls: new Set<string>(),
    requestCount: 0,
    unreachableUrl: '',
    isDiskFull: false,
    hasClip: (url: string) => cache.cachedUrls.has(url),
    removeClip: (url: string) => void cache.cachedUrls.delete(url),
    async getClipUri(url: string) {
      if (cache.hasClip(url)) return url;
      cache.requestCount += 1;
      await delay(CLIP_LATENCY_MS);
      if (url === cache.unreachableUrl) throw new Error(`GET ${url} failed`);
      if (!cache.isDiskFull) cache.cachedUrls.add(url);
      return url;
    },
  };
  return cache;
}

let cache: ReturnType<typeof createFakeCache>;
let store: ReturnType<typeof createDownloadStore>;

beforeEach(() => {
  jest.useFakeTimers();
  cache = createFakeCache();
  store = createDownloadStore(cache);
});

async function runDownload(durationMs = 10 * CLIP_LATENCY_MS) {
  void store.getState().startDownload(QUESTIONS);
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('startDownload', () => {
  it('completes with one request for each distinct clip', async () => {
    await runDownload();

    expect([store.getState().status, cache.requestCount]).toEqual(['complete', 8]);
  });

  it('reports its progress', async () => {
    await runDownload(CLIP_LATENCY_MS);

    expect(store.getState()).toMatchObject({ status: 'downloading', progress: 0.5 });
  });

  it('ends as failed when a clip is unreachable', async () => {
    cache.unreachableUrl = 'question-6';

    await runDownload();

    expect(store.getState().status).toBe('failed');
  });

  it('ends as noSpace when a clip cannot be stored', async () => {
    cache.isDiskFull = true;

    await runDownload();

    expect(store.getState().status).toBe('noSpace');
  });

  it('requests only the missing clip after a failure', async () => {
    cache.unreachableUrl = 'question-6';
    await runDownload();
    Object.assign(cache, { unreachableUrl: '', requestCount: 0 });

    await runDownload();

    expect([store.getState().status, cache.requestCount]).toEqual(['complete', 1]);
  });
});

describe('cancelDownload', () => {
  it('stops after the requests in progress', async () => {
    await runDownload(CLIP_LATENCY_MS / 2);

    store.getState().cancelDownload();
    await jest.runAllTimersAsync();

    expect([store.getState().status, cache.requestCount]).toEqual(['idle', 4]);
  });
});

describe('checkDownload', () => {
  it('finds the clips of an earlier launch', async () => {
    await runDownload();
    const nextStore = createDownloadStore(cache);

    nextStore.getState().checkDownload(QUESTIONS);

    expect(nextStore.getState().status).toBe('complete');
  });

  it('notices a clip that the system purged', async () => {
    await runDownload();
    cache.removeClip('answer');

    store.getState().checkDownload(QUESTIONS);

    expect(store.getState().status).toBe('idle');
  });

  it('lets a download of the same questions continue', async () => {
    await runDownload(CLIP_LATENCY_MS);

    store.getState().checkDownload(QUESTIONS);

    expect(store.getState().status).toBe('downloading');
  });

  it('keeps a failure that happened while the user was on another screen', async () => {
    cache.unreachableUrl = 'question-6';
    await runDownload();

    store.getState().checkDownload(QUESTIONS);

    expect(store.getState().status).toBe('failed');
  });

  it('cancels the download of another test version', async () => {
    await runDownload(CLIP_LATENCY_MS);

    store.getState().checkDownload([{ ...QUESTIONS[0], questionAudioUrl: 'other-version' }]);
    await jest.runAllTimersAsync();

    expect(store.getState().status).toBe('idle');
  });
});
