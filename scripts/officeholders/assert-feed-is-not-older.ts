import { existsSync } from 'node:fs';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendar/calendar-date';
import { getFeedDate, type Officeholder } from '@/domain/officeholders/officeholder';

import { readTextFile } from '../lib/read-text-file';
import { InputError } from '../lib/run-script';

const datedRecordsSchema = z.array(z.object({ updatedAt: calendarDateSchema }));

/** A phone ignores a feed that is older than its own, so such a feed would correct no name. */
export function assertFeedIsNotOlder(feed: Officeholder[], previousFeedPath: string): void {
  if (!existsSync(previousFeedPath)) {
    return;
  }
  const feedDate = getFeedDate(feed);
  const previousRecords = datedRecordsSchema.parse(JSON.parse(readTextFile(previousFeedPath)));
  if (previousRecords.some(({ updatedAt }) => updatedAt > feedDate)) {
    throw new InputError(
      `The latest as_of (${feedDate}) is earlier than the date of ${previousFeedPath} ` +
        `(${getFeedDate(previousRecords)}), so phones would ignore the new feed. ` +
        'Confirm a row against its source and set its as_of to today.',
    );
  }
}
