/** @jest-environment ./test/time-zone-environment.ts */
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { getCalendarDate } from '@/domain/calendar/calendar-date';
import { getLocalDay } from '@/domain/calendar/local-day';
import {
  createFutureCard,
  createTestDeck,
  listQueueNumbers,
  parseLocalTime,
} from '@test/deck-fixtures';

import { isCardDue } from './card-due';
import { createCardState, type Grade } from './card-state';
import { scheduleCard } from './schedule-card';

fc.configureGlobal({ seed: 1, numRuns: 400 });

/** `dates` are the days of 2027 on which the zone changes its offset, where it has any. */
const TIME_ZONES = [
  { timeZone: 'America/New_York', januaryOffsetHours: -5, dates: ['2027-03-14', '2027-11-07'] },
  { timeZone: 'America/St_Johns', januaryOffsetHours: -3.5, dates: ['2027-03-14', '2027-11-07'] },
  // Midnight is skipped in March and repeated in November.
  { timeZone: 'America/Havana', januaryOffsetHours: -5, dates: ['2027-03-14', '2027-11-07'] },
  // 23:00 is repeated in April and midnight is skipped in September.
  { timeZone: 'America/Santiago', januaryOffsetHours: -3, dates: ['2027-04-04', '2027-09-05'] },
  // Daylight saving moves the clock by 30 minutes.
  { timeZone: 'Australia/Lord_Howe', januaryOffsetHours: 11, dates: ['2027-04-04', '2027-10-03'] },
  { timeZone: 'Asia/Kathmandu', januaryOffsetHours: 5.75, dates: ['2027-01-01'] },
  { timeZone: 'Pacific/Guam', januaryOffsetHours: 10, dates: ['2027-01-01'] },
  { timeZone: 'Pacific/Pago_Pago', januaryOffsetHours: -11, dates: ['2027-01-01'] },
];

function gradeNewCard(grade: Grade, now: number) {
  return scheduleCard(createCardState('2025-001', now), grade, now);
}

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, januaryOffsetHours, dates }) => {
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone });
  /** Each quarter of an hour within 2 days of one of `dates`. */
  const timeArbitrary = fc
    .tuple(fc.constantFrom(...dates), fc.noBias(fc.integer({ min: -192, max: 192 })))
    .map(([date, quarterHours]) => Date.parse(date) + quarterHours * 15 * millisecondsInMinute);

  /** Uses Intl, so that the expected values do not depend on the code under test. */
  function countDaysBetween(firstTime: number, secondTime: number) {
    return (
      (Date.parse(dateFormat.format(secondTime)) - Date.parse(dateFormat.format(firstTime))) /
      millisecondsInDay
    );
  }

  beforeEach(() => setTimeZone(timeZone));

  it('the zone is in effect', () => {
    expect(new Date('2027-01-09T12:00Z').getTimezoneOffset()).toBe(-60 * januaryOffsetHours);
  });

  it('the calendar date is the local one', () => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        expect(getCalendarDate(now)).toBe(dateFormat.format(now));
      }),
    );
  });

  it('the local day spans exactly one date', () => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        const { startsAt, endsAt } = getLocalDay(now);
        const bounds = [startsAt - 1, startsAt, endsAt - 1, endsAt];

        expect(bounds.map((bound) => countDaysBetween(now, bound))).toEqual([-1, 0, 0, 1]);
      }),
    );
  });

  it('Again waits exactly 10 minutes', () => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        expect(gradeNewCard('again', now).dueAt - now).toBe(600_000);
      }),
    );
  });

  it('a first Good is due from the next date, and not before', () => {
    fc.assert(
      fc.property(timeArbitrary, fc.nat(48), (now, elapsedHours) => {
        const laterTime = now + elapsedHours * millisecondsInHour;

        expect(isCardDue(gradeNewCard('good', now), getLocalDay(laterTime))).toBe(
          countDaysBetween(now, laterTime) >= 1,
        );
      }),
    );
  });

  it('a first Easy is due 4 dates later', () => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        expect(countDaysBetween(now, gradeNewCard('easy', now).dueAt)).toBe(4);
      }),
    );
  });
});

describe('daylight saving', () => {
  it.each([
    ['2027-03-13T23:30-05:00', '2027-03-14T23:30-04:00'],
    ['2027-11-07T00:30-04:00', '2027-11-08T00:30-05:00'],
  ])('keeps the time of day: Good at %s is due at %s', (gradeTime, expectedTime) => {
    setTimeZone('America/New_York');

    expect(gradeNewCard('good', Date.parse(gradeTime)).dueAt).toBe(Date.parse(expectedTime));
  });

  it('starts the final review at midnight when the day of the interview has no midnight', () => {
    setTimeZone('America/Santiago');
    const card = createFutureCard({ dueAt: parseLocalTime('2027-10-01T10:00') });

    expect(
      listQueueNumbers(
        createTestDeck([{ card }], '2027-09-05'),
        parseLocalTime('2027-09-01T00:00'),
      ),
    ).toEqual([1]);
  });
});

describe('a card graded Good in New York on January 9 at 10:00', () => {
  it.each([
    ['Pacific/Honolulu', '2027-01-09T23:59', false],
    ['Pacific/Honolulu', '2027-01-10T00:00', true],
    ['Pacific/Guam', '2027-01-10T23:59', false],
    ['Pacific/Guam', '2027-01-11T00:00', true],
  ])('after travel to %s is due at %s: %s', (timeZone, localTime, expected) => {
    setTimeZone('America/New_York');
    const card = gradeNewCard('good', parseLocalTime('2027-01-09T10:00'));

    setTimeZone(timeZone);

    expect(isCardDue(card, getLocalDay(parseLocalTime(localTime)))).toBe(expected);
  });
});
