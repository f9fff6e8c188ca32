import { getCalendarDate } from '@/domain/calendar/calendar-date';
import {
  createLearningCard,
  createReviewCard,
  createTestDeck,
  NOW,
  parseLocalTime,
  repeatEntry,
  UNSEEN,
  type EntryOptions,
} from '@test/deck-fixtures';

import { buildForecast } from './forecast';

function listDueCounts(entries: EntryOptions[], interviewDate: string | null = null) {
  return buildForecast(createTestDeck(entries, interviewDate), NOW).map((day) => day.dueCount);
}

function createDueEntry(localTime: string) {
  return { card: createReviewCard({ dueAt: parseLocalTime(localTime) }) };
}

describe('buildForecast', () => {
  it('starts tomorrow', () => {
    const [firstDay] = buildForecast(createTestDeck([]), NOW);

    expect(getCalendarDate(firstDay.studyAt)).toBe('2027-01-10');
  });

  it('counts the cards due on each of 7 days', () => {
    const entries = ['2027-01-10T00:00', '2027-01-10T23:59', '2027-01-16T23:59'].map(
      createDueEntry,
    );

    expect(listDueCounts(entries)).toEqual([2, 0, 0, 0, 0, 0, 1]);
  });

  it('counts a learning card tomorrow and on each return', () => {
    expect(listDueCounts([{ card: createLearningCard() }])).toEqual([1, 1, 0, 1, 0, 0, 0]);
  });

  it("counts each day's new cards and their returns", () => {
    expect(listDueCounts(repeatEntry(30, UNSEEN))).toEqual([25, 30, 5, 25, 5, 0, 0]);
  });

  it('counts 20 cards on the interview day', () => {
    expect(listDueCounts(repeatEntry(30, UNSEEN), '2027-01-10')[0]).toBe(20);
  });

  it.each([
    ['is due in 8 days', createDueEntry('2027-01-17T00:00')],
    [
      'has no known answer',
      { ...createDueEntry('2027-01-10T10:00'), answerStatus: 'unknown' as const },
    ],
  ])('omits a card that %s', (_reason, entry) => {
    expect(listDueCounts([entry])).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });
});
