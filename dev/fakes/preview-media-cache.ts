import { resolveContentUrl } from '@/services/content/resolve-content-url';
import type { MediaCache } from '@/services/media-cache/media-cache';

/** expo-file-system is a stub in a browser, so this fills the HTTP cache and returns the remote URL. */
export function createPreviewMediaCache(contentUrl: string): MediaCache {
  const fetchedUrls = new Set<string>();

  return {
    async getClipUri(mediaUrl) {
      const remoteUrl = resolveContentUrl(contentUrl, mediaUrl);
      if (!fetchedUrls.has(mediaUrl)) {
        const response = await fetch(remoteUrl);
        if (!response.ok) {
          throw new Error(`GET ${remoteUrl} returned status ${response.status}`);
        }
        await response.arrayBuffer();
        fetchedUrls.add(mediaUrl);
      }
      return remoteUrl;
    },
    hasClip: (mediaUrl) => fetchedUrls.has(mediaUrl),
    removeClip: (mediaUrl) => void fetchedUrls.delete(mediaUrl),
  };
}
