import { getCalendarDate } from '@/domain/calendar/calendar-date';
import {
  createReviewCard,
  createTestDeck,
  NOW,
  parseLocalTime,
  type EntryOptions,
} from '@test/deck-fixtures';

import { buildForecast } from './forecast';

function listDueCounts(entries: EntryOptions[]) {
  return buildForecast(createTestDeck(entries), NOW).map((day) => day.dueCount);
}

function createDueEntry(localTime: string) {
  return { card: createReviewCard({ dueAt: parseLocalTime(localTime) }) };
}

describe('buildForecast', () => {
  it('starts tomorrow', () => {
    const [firstDay] = buildForecast(createTestDeck([]), NOW);

    expect(getCalendarDate(firstDay.startsAt)).toBe('2027-01-10');
  });

  it('counts the cards due on each of 7 days', () => {
    const entries = ['2027-01-10T00:00', '2027-01-10T23:59', '2027-01-16T23:59'].map(
      createDueEntry,
    );

    expect(listDueCounts(entries)).toEqual([2, 0, 0, 0, 0, 0, 1]);
  });

  it.each([
    ['is due today', createDueEntry('2027-01-09T23:59')],
    ['is due in 8 days', createDueEntry('2027-01-17T00:00')],
    [
      'has no known answer',
      { ...createDueEntry('2027-01-10T10:00'), answerStatus: 'unknown' as const },
    ],
  ])('omits a card that %s', (_reason, entry) => {
    expect(listDueCounts([entry])).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });
});
