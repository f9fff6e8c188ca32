import { createFakeBilling } from '@dev/fakes/fake-billing';

import { createMemoryStorage } from './memory-storage';

/**
 * The services that the stores use, with no React Native. `hostedFiles` holds the content host's
 * responses by path. It starts empty, so every request fails as it does offline.
 */
export function createStoreServices(storedValues: Record<string, string> = {}) {
  const hostedFiles = new Map<string, unknown>();
  const requestedPaths: string[] = [];

  async function fetchJson(path: string) {
    requestedPaths.push(path);
    if (!hostedFiles.has(path)) throw new Error(`GET ${path} failed`);
    return hostedFiles.get(path);
  }

  return {
    appVersion: '1.0.0',
    clock: { getNow: () => Date.now() },
    storage: createMemoryStorage(storedValues),
    billing: createFakeBilling(),
    contentSource: { fetchJson },
    mediaCache: {
      getClipUri: async (mediaUrl: string) => mediaUrl,
      hasClip: () => false,
      removeClip: () => {},
    },
    hostedFiles,
    requestedPaths,
  };
}

export type FakeStoreServices = ReturnType<typeof createStoreServices>;
