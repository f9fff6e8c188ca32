import { millisecondsInDay } from 'date-fns/constants';
import { noop } from 'es-toolkit';

import { readCacheEntry, writeCacheEntry, type CacheEntry } from './content-cache';
import type { ContentFile } from './content-files';
import type { StoreServices } from '../store-context';

const REFRESH_INTERVAL_MS = millisecondsInDay;

interface CachedFile<Item> {
  initialItems: Item[];
  /** Downloads the file when its last valid download is over 24 hours old. Never rejects. */
  refreshItems: (onChange: (items: Item[]) => void) => Promise<void>;
}

function selectInitialItems<Item>(
  file: ContentFile<Item>,
  entry: CacheEntry | null,
  appVersion: string,
): Item[] {
  if (!entry?.items) {
    return file.bundledItems;
  }
  // Validating again what this version already validated would triple the time of a launch.
  return entry.appVersion === appVersion
    ? (entry.items as Item[])
    : file.selectAfterAppUpdate(entry.items);
}

/** Most downloads are unchanged, and this comparison costs far less than validating them. */
function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export async function loadCachedFile<Item>(
  { appVersion, clock, contentSource, storage }: StoreServices,
  file: ContentFile<Item>,
): Promise<CachedFile<Item>> {
  const entry = await readCacheEntry(storage, file.path);
  let items = selectInitialItems(file, entry, appVersion);
  let fetchedAt = entry?.appVersion === appVersion ? entry.fetchedAt : 0;
  let isRefreshing = false;

  async function downloadItems(now: number, onChange: (items: Item[]) => void): Promise<void> {
    const json = await contentSource.fetchJson(file.path);
    if (!isSameJson(json, items)) {
      const downloadedItems = file.schema.parse(json);
      if (file.acceptsDownload(downloadedItems, items, now)) {
        items = downloadedItems;
        onChange(items);
      }
    }
    fetchedAt = now;
    const cachedItems = items === file.bundledItems ? null : items;
    await writeCacheEntry(storage, file.path, { appVersion, fetchedAt, items: cachedItems });
  }

  return {
    initialItems: items,
    async refreshItems(onChange) {
      const now = clock.getNow();
      // The absolute value covers a clock that was set back.
      if (isRefreshing || Math.abs(now - fetchedAt) <= REFRESH_INTERVAL_MS) {
        return;
      }
      isRefreshing = true;
      // A failure keeps the current copy, and the next launch or foreground tries again.
      await downloadItems(now, onChange).catch(noop);
      isRefreshing = false;
    },
  };
}
