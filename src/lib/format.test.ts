import { NOW, parseLocalTime } from '@test/deck-fixtures';

import {
  formatCount,
  formatDaysAhead,
  formatInterval,
  formatLongDate,
  formatPastDate,
  formatTimeUntil,
} from './format';

describe('formatCount', () => {
  it.each([
    [0, '0 cards'],
    [1, '1 card'],
    [2, '2 cards'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'card')).toBe(expected);
  });
});

describe('formatInterval', () => {
  it.each([
    [10 / 1440, '10 min'],
    [14.4 / 1440, '14 min'],
    [59.8 / 1440, '1 hour'],
    [0.25, '6 hours'],
    [0.99, '1 day'],
    [1, '1 day'],
    [2.5, '2.5 days'],
    [15.625, '16 days'],
    [29.7, '1 month'],
    [60, '2 months'],
    [360, '1 year'],
    [550, '1.5 years'],
    [3650, '10 years'],
  ])('formats %d days as "%s"', (intervalDays, expected) => {
    expect(formatInterval(intervalDays)).toBe(expected);
  });
});

describe('formatLongDate', () => {
  it('keeps the date in a time zone west of UTC', () => {
    expect(formatLongDate('2027-02-01')).toBe('February 1, 2027');
  });
});

describe('formatPastDate', () => {
  it.each([
    ['2027-01-09T23:59', 'Today'],
    ['2027-01-08T23:59', 'Yesterday'],
    ['2027-01-07T10:00', 'Jan 7'],
    ['2026-12-31T10:00', 'Dec 31, 2026'],
    ['2027-01-10T10:00', 'Jan 10'],
  ])('on January 9, 2027 formats %s as "%s"', (localTime, expected) => {
    expect(formatPastDate(parseLocalTime(localTime), '2027-01-09')).toBe(expected);
  });
});

describe('formatDaysAhead', () => {
  it.each([
    [0, 'today'],
    [1, 'tomorrow'],
    [2, 'in 2 days'],
  ])('formats %d as "%s"', (dayCount, expected) => {
    expect(formatDaysAhead(dayCount)).toBe(expected);
  });
});

describe('formatTimeUntil', () => {
  it.each([
    [1, 'in 1 min'],
    [60_000, 'in 1 min'],
    [60_001, 'in 2 min'],
    [7_200_000, 'in 2 hours'],
  ])('formats %d ms as "%s"', (remainingMs, expected) => {
    expect(formatTimeUntil(NOW + remainingMs, NOW)).toBe(expected);
  });
});
