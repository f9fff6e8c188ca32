/** @jest-environment ./test/time-zone-environment.ts */
import { millisecondsInHour } from 'date-fns/constants';

import { parseLocalTime } from '@test/deck-fixtures';

import { getLocalDay, isWithinDay } from './local-day';

describe('getLocalDay', () => {
  it.each([
    ['America/New_York', '2027-01-09T10:00', 24],
    ['America/New_York', '2027-03-14T10:00', 23],
    ['America/New_York', '2027-11-07T10:00', 25],
    ['America/Santiago', '2027-09-05T10:00', 23],
    ['Australia/Lord_Howe', '2027-10-03T10:00', 23.5],
    // The next day has no 23:30.
    ['America/Nuuk', '2027-03-26T23:30', 24],
  ])('in %s at %s spans %d hours', (timeZone, localTime, expectedHours) => {
    setTimeZone(timeZone);

    const { startsAt, endsAt } = getLocalDay(parseLocalTime(localTime));

    expect((endsAt - startsAt) / millisecondsInHour).toBe(expectedHours);
  });
});

describe('isWithinDay', () => {
  it.each([
    [99, false],
    [100, true],
    [199, true],
    [200, false],
    [null, false],
    [undefined, false],
  ])('for %s in a day from 100 to 200 is %s', (timestamp, expected) => {
    expect(isWithinDay(timestamp, { now: 150, startsAt: 100, endsAt: 200 })).toBe(expected);
  });
});
