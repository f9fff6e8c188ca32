import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCalendarDate, timestampSchema } from '@/domain/calendar/calendar-date';
import {
  getFeedDate,
  officeholderFeedSchema,
  type Officeholder,
} from '@/domain/officeholders/officeholder';
import type { Question } from '@/domain/questions/question';
import { createQuestionBankSchema, type QuestionBanks } from '@/domain/questions/question-bank';
import { TEST_VERSIONS, type TestVersion } from '@/domain/questions/test-version';
import type { Services } from '@/services/services';

import type { StoreContext } from '../store-context';
import { BUNDLED_BANKS, BUNDLED_FEED } from './bundled-content';
import { readCachedContent, writeCachedContent } from './content-cache';

const REFRESH_INTERVAL_MS = millisecondsInDay;
const FEED_PATH = 'officeholders.json';
const FETCHED_AT_NAME = 'fetched-at';

export interface ContentState {
  banks: QuestionBanks;
  feed: Officeholder[];
  /** Downloads the content when the last complete download is over 24 hours old. Never rejects. */
  refreshContent: () => Promise<void>;
}

function getBankPath(testVersion: TestVersion): string {
  return `questions/${testVersion}.json`;
}

/** Most downloads are unchanged, and this comparison costs far less than validating them. */
function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function isOlderFeed(feed: Officeholder[], otherFeed: Officeholder[]): boolean {
  return getFeedDate(feed) < getFeedDate(otherFeed);
}

/** A bank has no date, so one cached by another app version is assumed older than the bundled one. */
async function loadBank(
  { storage, appVersion }: Services,
  testVersion: TestVersion,
): Promise<Question[]> {
  const schema = z.object({
    appVersion: z.literal(appVersion),
    questions: createQuestionBankSchema(testVersion),
  });
  const cachedBank = await readCachedContent(storage, getBankPath(testVersion), schema);
  return cachedBank?.questions ?? BUNDLED_BANKS[testVersion];
}

async function loadFeed({ storage }: Services): Promise<Officeholder[]> {
  const cachedFeed = await readCachedContent(storage, FEED_PATH, officeholderFeedSchema);
  return cachedFeed && !isOlderFeed(cachedFeed, BUNDLED_FEED) ? cachedFeed : BUNDLED_FEED;
}

export async function loadContentStore({
  services,
}: StoreContext): Promise<StoreApi<ContentState>> {
  const { storage, contentSource, clock, appVersion } = services;
  const [bank2008, bank2025, storedFeed, storedFetchedAt] = await Promise.all([
    loadBank(services, '2008'),
    loadBank(services, '2025'),
    loadFeed(services),
    readCachedContent(storage, FETCHED_AT_NAME, timestampSchema),
  ]);
  let fetchedAt = storedFetchedAt ?? 0;
  let isRefreshing = false;

  return createStore<ContentState>((set, get) => {
    async function refreshBank(testVersion: TestVersion): Promise<void> {
      const json = await contentSource.fetchJson(getBankPath(testVersion));
      if (isSameJson(json, get().banks[testVersion])) {
        return;
      }
      const questions = createQuestionBankSchema(testVersion).parse(json);
      set({ banks: { ...get().banks, [testVersion]: questions } });
      await writeCachedContent(storage, getBankPath(testVersion), { appVersion, questions });
    }

    async function refreshFeed(): Promise<void> {
      const json = await contentSource.fetchJson(FEED_PATH);
      if (isSameJson(json, get().feed)) {
        return;
      }
      const feed = officeholderFeedSchema.parse(json);
      // A feed with a mistyped future date must not block its own correction.
      const isMisdated =
        getFeedDate(get().feed) > getCalendarDate(clock.getNow() + millisecondsInDay);
      if (!isOlderFeed(feed, isMisdated ? BUNDLED_FEED : get().feed)) {
        set({ feed });
        await writeCachedContent(storage, FEED_PATH, feed);
      }
    }

    return {
      banks: { '2008': bank2008, '2025': bank2025 },
      feed: storedFeed,
      async refreshContent() {
        const now = clock.getNow();
        // The absolute value covers a clock that was set back.
        if (isRefreshing || Math.abs(now - fetchedAt) <= REFRESH_INTERVAL_MS) {
          return;
        }
        isRefreshing = true;
        const results = await Promise.allSettled([
          refreshFeed(),
          ...TEST_VERSIONS.map(refreshBank),
        ]);
        isRefreshing = false;
        if (results.every((result) => result.status === 'fulfilled')) {
          fetchedAt = now;
          await Promise.allSettled([writeCachedContent(storage, FETCHED_AT_NAME, now)]);
        }
      },
    };
  });
}
