import { compact, noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from './app-context';

/** Downloads `mediaUrls` one at a time, in order, so that the clip needed first arrives first. */
export function usePrefetch(mediaUrls: (string | null)[]): void {
  const { mediaCache } = useAppContext().services;
  const urlListKey = mediaUrls.join();

  const prefetchClips = useEffectEvent(async (signal: AbortSignal) => {
    for (const mediaUrl of compact(mediaUrls)) {
      if (signal.aborted) {
        return;
      }
      // Playback requests the clip again and handles the failure.
      await mediaCache.getClipUri(mediaUrl).catch(noop);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void prefetchClips(controller.signal);
    return () => controller.abort();
  }, [urlListKey]);
}
