import path from 'node:path';

import type { Officeholder } from '@/domain/officeholders/officeholder';

import { assertFeedIsNotOlder } from '../officeholders/assert-feed-is-not-older';
import { buildFeed } from '../officeholders/build-feed';
import { readSourceRows } from '../officeholders/source-rows';

/** Builds the feed that replaces the one in `publicDirectory`. */
export function loadOfficeholders(
  sourceDirectory: string,
  publicDirectory: string,
): Officeholder[] {
  const feed = buildFeed(readSourceRows(sourceDirectory));
  assertFeedIsNotOlder(feed, path.join(publicDirectory, 'officeholders.json'));
  return feed;
}
