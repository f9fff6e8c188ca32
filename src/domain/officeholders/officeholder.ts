import { z } from 'zod/v4';

import { calendarDateSchema, type CalendarDate } from '@/domain/calendar/calendar-date';
import { roleSchema, textSchema, type Role } from '@/domain/questions/question';

import { findFeedErrors } from './feed-errors';
import { isInOffice } from './term';

const displayNameSchema = textSchema.regex(
  /^[^()]*$/,
  'must not contain parentheses, which mark optional words',
);

const nameFormsSchema = z.array(textSchema);

const officeholderSchema = z.object({
  role: roleSchema,
  /** `US`, a postal code such as `CA`, or a House seat such as `CA-7` (`AK-0` at large). */
  jurisdiction: z.string(),
  /** The answer that is shown and spoken: a person, a capital or a party. */
  name: displayNameSchema,
  /** The date of the record's source. */
  updatedAt: calendarDateSchema,
  termStart: calendarDateSchema.optional(),
  /** The first date on which the record no longer applies. */
  termEnd: calendarDateSchema.optional(),
  /** A person's given names, middle names, initials and nicknames. */
  firstNames: nameFormsSchema.optional(),
  /** Each form of a person's surname that is correct alone. */
  surnames: nameFormsSchema.min(1).optional(),
  /** Other correct names of a capital or a party. */
  acceptedForms: nameFormsSchema.optional(),
});
export type Officeholder = z.infer<typeof officeholderSchema>;

/** A valid feed covers nearly every seat, and no office has more holders than seats on any date. */
export const officeholderFeedSchema = z.array(officeholderSchema).superRefine((feed, context) => {
  for (const message of findFeedErrors(feed)) {
    context.addIssue(message);
  }
});

/** The date of the newest source in `feed`, which must not be empty. Ended terms count too. */
export function getFeedDate(feed: Pick<Officeholder, 'updatedAt'>[]): CalendarDate {
  return feed
    .map(({ updatedAt }) => updatedAt)
    .reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

export function selectCurrentOfficeholders(
  feed: Officeholder[],
  today: CalendarDate,
): Officeholder[] {
  return feed.filter((officeholder) => isInOffice(officeholder, today));
}

export function selectByOffice(
  officeholders: Officeholder[],
  role: Role,
  jurisdiction: string,
): Officeholder[] {
  return officeholders.filter(
    (officeholder) => officeholder.role === role && officeholder.jurisdiction === jurisdiction,
  );
}
