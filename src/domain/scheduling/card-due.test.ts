import { getLocalDay } from '@/domain/calendar/local-day';
import {
  createFutureCard,
  createLearningCard,
  createReviewCard,
  NOW,
  parseLocalTime,
} from '@test/deck-fixtures';

import { getPendingDueTimes, isCardDue } from './card-due';

describe('isCardDue', () => {
  it.each([
    ['2027-01-08T23:59:59', false],
    ['2027-01-09T00:00', true],
    ['2027-03-01T10:00', true],
  ])('for a review card due on January 9 at 10:00 is at %s: %s', (localTime, expected) => {
    expect(isCardDue(createReviewCard(), getLocalDay(parseLocalTime(localTime)))).toBe(expected);
  });

  it.each([
    ['2027-01-09T09:59:59', false],
    ['2027-01-09T10:00', true],
  ])('for a learning card due at 10:00 is at %s: %s', (localTime, expected) => {
    expect(isCardDue(createLearningCard(), getLocalDay(parseLocalTime(localTime)))).toBe(expected);
  });

  it('counts midnight as the next day', () => {
    const card = createReviewCard({ dueAt: parseLocalTime('2027-01-10T00:00') });

    expect(isCardDue(card, getLocalDay(NOW))).toBe(false);
  });
});

describe('after the clock is set back', () => {
  it('by a year, a card graded under the wrong clock is due', () => {
    const card = createFutureCard({ lastReviewedAt: NOW });

    expect(isCardDue(card, getLocalDay(parseLocalTime('2026-01-09T10:00')))).toBe(true);
  });

  it('by 3 hours, a review card keeps its date', () => {
    const card = createFutureCard({ lastReviewedAt: NOW });

    expect(isCardDue(card, getLocalDay(parseLocalTime('2027-01-09T07:00')))).toBe(false);
  });

  it('by 3 hours, a learning card is due', () => {
    expect(isCardDue(createLearningCard(), getLocalDay(parseLocalTime('2027-01-09T07:00')))).toBe(
      true,
    );
  });

  it('by a minute, a learning card keeps its time', () => {
    expect(isCardDue(createLearningCard(), getLocalDay(parseLocalTime('2027-01-09T09:49')))).toBe(
      false,
    );
  });
});

describe('getPendingDueTimes', () => {
  it('lists the earliest time first', () => {
    const cards = [createLearningCard({ dueAt: NOW + 2 }), createLearningCard({ dueAt: NOW + 1 })];

    expect(getPendingDueTimes(cards, getLocalDay(NOW))).toEqual([NOW + 1, NOW + 2]);
  });

  it('omits review cards and due learning cards', () => {
    expect(
      getPendingDueTimes([createFutureCard(), createLearningCard()], getLocalDay(NOW)),
    ).toEqual([]);
  });
});
