import { File, Paths } from 'expo-file-system';

import { createFileMediaCache } from './file-media-cache';

/** The size of each file on the mocked disk, by URI. */
const mockFileSizes = new Map<string, number>();

jest.mock('expo-file-system', () => {
  class MockDirectory {
    uri: string;
    constructor(parent: { uri: string }, ...names: string[]) {
      this.uri = [parent.uri, ...names].join('/');
    }
    create() {}
  }

  class MockFile extends MockDirectory {
    static downloadFileAsync = jest.fn();
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFileSizes.has(this.uri);
    }
    get size() {
      return mockFileSizes.get(this.uri) ?? 0;
    }
    delete() {
      if (!mockFileSizes.delete(this.uri)) {
        throw new Error(`${this.uri} does not exist`);
      }
    }
    async move(destination: MockFile) {
      await Promise.resolve();
      mockFileSizes.set(destination.uri, this.size);
      this.delete();
      this.uri = destination.uri;
    }
  }

  return { Directory: MockDirectory, File: MockFile, Paths: { cache: { uri: 'file:///cache' } } };
});

const MEDIA_URL = 'media/0a1b.m4a';
const REMOTE_URL = 'https://content.example/v1/media/0a1b.m4a';
const CACHED_URI = 'file:///cache/media/clip-media_0a1b.m4a';

const downloadFileAsync = File.downloadFileAsync as jest.Mock;

function createCache() {
  return createFileMediaCache('https://content.example/v1');
}

/** Leaves a partial file, as Android does. */
async function failDownload(_url: string, destination: File) {
  mockFileSizes.set(destination.uri, 100);
  throw new Error('download failed');
}

function stallDownload(_url: string, destination: File, { signal }: { signal: AbortSignal }) {
  mockFileSizes.set(destination.uri, 100);
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('download aborted')));
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFileSizes.clear();
  Object.assign(Paths, { availableDiskSpace: 1_000_000_000 });
  downloadFileAsync.mockReset();
  downloadFileAsync.mockImplementation(async (_url, destination) =>
    mockFileSizes.set(destination.uri, 9000),
  );
});

afterEach(() => jest.clearAllTimers());

describe('getClipUri', () => {
  it('downloads from below the content URL', async () => {
    await createCache().getClipUri(MEDIA_URL);

    expect(downloadFileAsync.mock.lastCall[0]).toBe(REMOTE_URL);
  });

  it('resolves to the complete cached file', async () => {
    const uri = await createCache().getClipUri(MEDIA_URL);

    expect([...mockFileSizes]).toEqual([[uri, 9000]]);
  });

  it('serves a file of an earlier launch without downloading', async () => {
    await createCache().getClipUri(MEDIA_URL);

    await createCache().getClipUri(MEDIA_URL);

    expect(downloadFileAsync).toHaveBeenCalledTimes(1);
  });

  it('shares one download between concurrent callers', async () => {
    const cache = createCache();

    await Promise.all([cache.getClipUri(MEDIA_URL), cache.getClipUri(MEDIA_URL)]);

    expect(downloadFileAsync).toHaveBeenCalledTimes(1);
  });

  it('downloads a purged file again', async () => {
    const cache = createCache();
    await cache.getClipUri(MEDIA_URL);
    mockFileSizes.clear();

    await cache.getClipUri(MEDIA_URL);

    expect(downloadFileAsync).toHaveBeenCalledTimes(2);
  });

  it('leaves no file after a failed download', async () => {
    downloadFileAsync.mockImplementationOnce(failDownload);

    await expect(createCache().getClipUri(MEDIA_URL)).rejects.toThrow('download failed');

    expect(mockFileSizes.size).toBe(0);
  });

  it('downloads again after a failure', async () => {
    const cache = createCache();
    downloadFileAsync.mockRejectedValueOnce(new Error('response has status: 500'));
    await Promise.allSettled([cache.getClipUri(MEDIA_URL)]);

    await expect(cache.getClipUri(MEDIA_URL)).resolves.toBe(CACHED_URI);
  });

  it('rejects an empty file', async () => {
    downloadFileAsync.mockImplementationOnce(async (_url, destination) =>
      mockFileSizes.set(destination.uri, 0),
    );

    await expect(createCache().getClipUri(MEDIA_URL)).rejects.toThrow('returned an empty body');
  });

  it('aborts a download after 30 s', async () => {
    downloadFileAsync.mockImplementationOnce(stallDownload);
    const uri = createCache().getClipUri(MEDIA_URL);

    jest.advanceTimersByTime(30_000);

    await expect(uri).rejects.toThrow('download aborted');
  });

  it('resolves to the remote URL when the disk is full', async () => {
    Object.assign(Paths, { availableDiskSpace: 0 });
    downloadFileAsync.mockImplementationOnce(failDownload);

    await expect(createCache().getClipUri(MEDIA_URL)).resolves.toBe(REMOTE_URL);
  });

  it('stores a URL with parent segments inside the cache directory', async () => {
    await expect(createCache().getClipUri('../0a1b.m4a')).resolves.toBe(
      'file:///cache/media/clip-.._0a1b.m4a',
    );
  });
});

describe('hasClip', () => {
  it('is true after the download', async () => {
    const cache = createCache();

    await cache.getClipUri(MEDIA_URL);

    expect(cache.hasClip(MEDIA_URL)).toBe(true);
  });

  it('is false while the download is incomplete', () => {
    const cache = createCache();
    downloadFileAsync.mockImplementationOnce(stallDownload);

    cache.getClipUri(MEDIA_URL);

    expect(cache.hasClip(MEDIA_URL)).toBe(false);
  });
});

describe('removeClip', () => {
  it('deletes the cached file', async () => {
    const cache = createCache();
    await cache.getClipUri(MEDIA_URL);

    cache.removeClip(MEDIA_URL);

    expect(mockFileSizes.size).toBe(0);
  });

  it('ignores a clip that is not cached', () => {
    expect(() => createCache().removeClip(MEDIA_URL)).not.toThrow();
  });
});
