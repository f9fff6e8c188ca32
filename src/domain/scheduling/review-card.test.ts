import {
  createEntry,
  createFutureCard,
  createLearningCard,
  createReviewCard,
  NOW,
  parseLocalTime,
} from '@test/deck-fixtures';

import { isExtraPractice, reviewCard, scheduleMissedCard } from './review-card';

describe('isExtraPractice', () => {
  it.each([
    ['2027-01-09T23:00', false],
    ['2027-01-10T23:59', false],
    ['2027-01-11T00:00', true],
  ])('on January 9, for a review card due at %s is %s', (dueTime, expected) => {
    expect(isExtraPractice(createReviewCard({ dueAt: parseLocalTime(dueTime) }), NOW)).toBe(
      expected,
    );
  });

  it('is true for a card due tomorrow that was already graded today', () => {
    const card = createReviewCard({
      dueAt: parseLocalTime('2027-01-10T08:00'),
      lastReviewedAt: parseLocalTime('2027-01-09T08:00'),
    });

    expect(isExtraPractice(card, NOW)).toBe(true);
  });

  it('is false for a learning card that is not due yet', () => {
    expect(isExtraPractice(createLearningCard({ dueAt: NOW + 1 }), NOW)).toBe(false);
  });
});

describe('reviewCard', () => {
  const extraEntry = createEntry({ card: createFutureCard() });

  it.each(['hard', 'good', 'easy'] as const)(
    'keeps the schedule of extra practice on %s',
    (grade) => {
      expect(reviewCard(extraEntry, grade, null, NOW)).toMatchObject({
        ease: 2.5,
        intervalDays: 33,
        dueAt: parseLocalTime('2027-02-01T10:00'),
      });
    },
  );

  it('reschedules extra practice on Again', () => {
    expect(reviewCard(extraEntry, 'again', null, NOW)).toMatchObject({
      ease: 2.3,
      lapses: 1,
      dueAt: parseLocalTime('2027-01-09T10:10'),
    });
  });

  it('records extra practice as a repetition', () => {
    expect(reviewCard(extraEntry, 'easy', null, NOW)).toMatchObject({
      reps: 4,
      lastGrade: 'easy',
      lastReviewedAt: NOW,
    });
  });

  it('grows the interval of a card due tomorrow only once a day', () => {
    const card = createReviewCard({ dueAt: parseLocalTime('2027-01-10T10:00') });

    const gradedCard = reviewCard(createEntry({ card }), 'good', null, NOW);
    const regradedCard = reviewCard(createEntry({ card: gradedCard }), 'good', null, NOW);

    expect([gradedCard.intervalDays, regradedCard.intervalDays]).toEqual([25, 25]);
  });

  it.each([
    ['again', undefined],
    ['hard', undefined],
    ['good', NOW],
    ['easy', NOW],
  ] as const)('on %s sets lastRecalledAt to %s', (grade, expected) => {
    expect(reviewCard(createEntry(), grade, null, NOW).lastRecalledAt).toBe(expected);
  });
});

describe('scheduleMissedCard', () => {
  it('applies Again and makes the card due at once', () => {
    expect(scheduleMissedCard(createFutureCard(), NOW)).toMatchObject({
      ease: 2.3,
      lapses: 1,
      lastGrade: 'again',
      dueAt: NOW,
    });
  });
});
