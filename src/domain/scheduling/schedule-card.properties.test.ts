import fc from 'fast-check';

import { createReviewCard, NOW } from '@test/deck-fixtures';

import { cardStateSchema, createCardState, GRADES } from './card-state';
import { scheduleCard } from './schedule-card';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const gradedCardArbitrary = fc
  .array(fc.constantFrom(...GRADES), { minLength: 1, maxLength: 60, size: 'max' })
  .map((grades) =>
    grades.reduce(
      (card, grade) => scheduleCard(card, grade, card.dueAt),
      createCardState('2025-001', NOW),
    ),
  );

const reviewCardArbitrary = fc
  .record({
    ease: fc.double({ min: 1.3, max: 3, noNaN: true }),
    // Easy multiplies by at most 3.9, so 900 days stays below the cap.
    intervalDays: fc.double({ min: 1, max: 900, noNaN: true }),
  })
  .map(createReviewCard);

describe('after any sequence of grades', () => {
  it('ease is within 1.3 and 3.0', () => {
    fc.assert(
      fc.property(gradedCardArbitrary, ({ ease }) => {
        expect(ease).toBeGreaterThanOrEqual(1.3);
        expect(ease).toBeLessThanOrEqual(3);
      }),
    );
  });

  it('the interval is within 10 minutes and 3,650 days', () => {
    fc.assert(
      fc.property(gradedCardArbitrary, ({ intervalDays }) => {
        expect(intervalDays).toBeGreaterThanOrEqual(10 / 1440);
        expect(intervalDays).toBeLessThanOrEqual(3650);
      }),
    );
  });

  it('the card is read back from JSON unchanged', () => {
    fc.assert(
      fc.property(gradedCardArbitrary, (card) => {
        expect(cardStateSchema.parse(JSON.parse(JSON.stringify(card)))).toEqual(card);
      }),
    );
  });
});

describe('for any review card below the cap', () => {
  it.each([
    ['again', 'hard'],
    ['hard', 'good'],
    ['good', 'easy'],
  ] as const)('%s is due before %s', (lowerGrade, higherGrade) => {
    fc.assert(
      fc.property(reviewCardArbitrary, (card) => {
        expect(scheduleCard(card, lowerGrade, NOW).dueAt).toBeLessThan(
          scheduleCard(card, higherGrade, NOW).dueAt,
        );
      }),
    );
  });
});
