import { millisecondsInDay } from 'date-fns/constants';
import type { z } from 'zod/v4';

import { getCalendarDate } from '@/domain/calendar/calendar-date';
import {
  getFeedDate,
  officeholderFeedSchema,
  type Officeholder,
} from '@/domain/officeholders/officeholder';
import type { Question } from '@/domain/questions/question';
import { createQuestionBankSchema } from '@/domain/questions/question-bank';
import type { TestVersion } from '@/domain/questions/test-version';

import { BUNDLED_BANKS, BUNDLED_FEED } from './bundled-content';

/** A JSON array on the content host, and the rules that choose between its copies. */
export interface ContentFile<Item> {
  path: string;
  schema: z.ZodType<Item[]>;
  bundledItems: Item[];
  /** Chooses between the bundled copy and one that another version of the app cached. */
  selectAfterAppUpdate: (cachedItems: unknown[]) => Item[];
  acceptsDownload: (downloadedItems: Item[], currentItems: Item[], now: number) => boolean;
}

export function createBankFile(testVersion: TestVersion): ContentFile<Question> {
  return {
    path: `questions/${testVersion}.json`,
    schema: createQuestionBankSchema(testVersion),
    bundledItems: BUNDLED_BANKS[testVersion],
    // A bank has no date, so the copy that arrived last is taken as the newest.
    selectAfterAppUpdate: () => BUNDLED_BANKS[testVersion],
    acceptsDownload: () => true,
  };
}

function isOlderFeed(feed: Officeholder[], otherFeed: Officeholder[]): boolean {
  return getFeedDate(feed) < getFeedDate(otherFeed);
}

/** The margin of a day allows for the time zone of the maintainer. */
function isMisdatedFeed(feed: Officeholder[], now: number): boolean {
  return getFeedDate(feed) > getCalendarDate(now + millisecondsInDay);
}

export const FEED_FILE: ContentFile<Officeholder> = {
  path: 'officeholders.json',
  schema: officeholderFeedSchema,
  bundledItems: BUNDLED_FEED,
  selectAfterAppUpdate(cachedItems) {
    const feed = officeholderFeedSchema.safeParse(cachedItems).data;
    return feed && !isOlderFeed(feed, BUNDLED_FEED) ? feed : BUNDLED_FEED;
  },
  acceptsDownload(feed, currentFeed, now) {
    // A misdated feed, accepted while the clock was ahead, must not block its own correction.
    const baselineFeed = isMisdatedFeed(currentFeed, now) ? BUNDLED_FEED : currentFeed;
    return !isMisdatedFeed(feed, now) && !isOlderFeed(feed, baselineFeed);
  },
};
