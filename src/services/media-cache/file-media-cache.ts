import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { MediaCache } from './media-cache';
import { resolveContentUrl } from '../content/resolve-content-url';

const CACHE_DIRECTORY_NAME = 'media';
const DOWNLOAD_TIMEOUT_MS = 30_000;
// The download error has no code for a full disk, so the free space identifies that cause.
const FULL_DISK_THRESHOLD_BYTES = 5_000_000;

/** The name keeps the extension of `mediaUrl`, from which iOS determines the format. */
function getClipFile(mediaUrl: string): File {
  return new File(Paths.cache, CACHE_DIRECTORY_NAME, `clip-${mediaUrl.replace(/[^\w.-]/g, '_')}`);
}

/** `delete` throws for a missing file, and the system can purge the cache at any time. */
function deleteFile(file: File): void {
  attempt(() => file.delete());
}

/** Android streams into the destination, so a file gets its final name only when complete. */
async function downloadFile(url: string, destination: File): Promise<void> {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  const partialFile = new File(directory, `${destination.name}.partial`);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    directory.create({ idempotent: true, intermediates: true });
    await File.downloadFileAsync(url, partialFile, { idempotent: true, signal: controller.signal });
    if (!partialFile.size) {
      throw new Error(`GET ${url} returned an empty body`);
    }
    await partialFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteFile(partialFile);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export function createFileMediaCache(contentUrl: string): MediaCache {
  const pendingDownloads = new Map<string, Promise<string>>();

  async function downloadClip(mediaUrl: string, clipFile: File): Promise<string> {
    const remoteUrl = resolveContentUrl(contentUrl, mediaUrl);
    try {
      await downloadFile(remoteUrl, clipFile);
      return clipFile.uri;
    } catch (error) {
      if (Paths.availableDiskSpace < FULL_DISK_THRESHOLD_BYTES) {
        return remoteUrl;
      }
      throw error;
    }
  }

  async function getClipUri(mediaUrl: string): Promise<string> {
    const clipFile = getClipFile(mediaUrl);
    if (clipFile.exists) {
      return clipFile.uri;
    }
    let download = pendingDownloads.get(mediaUrl);
    if (!download) {
      download = downloadClip(mediaUrl, clipFile).finally(() => pendingDownloads.delete(mediaUrl));
      pendingDownloads.set(mediaUrl, download);
    }
    return download;
  }

  return {
    getClipUri,
    hasClip: (mediaUrl) => getClipFile(mediaUrl).exists,
    removeClip: (mediaUrl) => deleteFile(getClipFile(mediaUrl)),
  };
}
