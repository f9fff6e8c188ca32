import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { difference, range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { getCalendarDate } from '@/domain/calendar/calendar-date';
import {
  createTestDeck,
  gradeQuestions,
  listNumbers,
  listQueueNumbers,
  NOW,
  repeatEntry,
  UNSEEN,
} from '@test/deck-fixtures';

import { GRADES } from './card-state';
import { hasKnownAnswer, isStudied } from './deck';
import { buildStudyAheadBatch, buildStudyQueue, countDueCards } from './study-queue';

fc.configureGlobal({ seed: 1, numRuns: 150 });

const UNSEEN_DECK = createTestDeck([
  UNSEEN,
  { answerStatus: 'unknown' },
  ...repeatEntry(58, UNSEEN),
]);
const GRADABLE_NUMBERS = [1, ...range(3, 61)];

/** Within 14 days before or after `NOW`. */
const timeArbitrary = fc
  .integer({ min: -20_160, max: 20_160 })
  .map((minutes) => addMinutes(NOW, minutes).getTime());

/** The grades are in no time order, so the clock moves both forward and back. */
const deckArbitrary = fc
  .array(
    fc.tuple(fc.constantFrom(...GRADABLE_NUMBERS), fc.constantFrom(...GRADES), timeArbitrary),
    { maxLength: 200, size: 'max' },
  )
  .map((reviews) =>
    reviews.reduce(
      (deck, [questionNumber, grade, now]) => gradeQuestions(deck, [questionNumber], grade, now),
      UNSEEN_DECK,
    ),
  );

function createDatedDeckArbitrary(dayOffsets: number[]) {
  const interviewDates = dayOffsets.map((dayOffset) => getCalendarDate(addDays(NOW, dayOffset)));
  return fc
    .tuple(deckArbitrary, fc.constantFrom(null, ...interviewDates))
    .map(([deck, interviewDate]) => ({ ...deck, interviewDate }));
}

describe('for any history, on any day but that of the interview', () => {
  const datedDeckArbitrary = createDatedDeckArbitrary([-1, 1, 2, 3, 4, 5, 30]);

  it('no due card is lost', () => {
    fc.assert(
      fc.property(datedDeckArbitrary, (deck) => {
        const dueEntries = deck.entries
          .filter(isStudied)
          .filter(({ card }) =>
            card.intervalDays < 1 ? card.dueAt <= NOW : getCalendarDate(card.dueAt) <= '2027-01-09',
          );

        expect(difference(listNumbers(dueEntries), listQueueNumbers(deck))).toEqual([]);
      }),
    );
  });

  it('no card is hidden by a clock that was set back more than a day', () => {
    fc.assert(
      fc.property(datedDeckArbitrary, (deck) => {
        const futureEntries = deck.entries
          .filter(isStudied)
          .filter(({ card }) => card.lastReviewedAt > addDays(NOW, 1).getTime());

        expect(difference(listNumbers(futureEntries), listQueueNumbers(deck))).toEqual([]);
      }),
    );
  });
});

describe('for any history and interview date', () => {
  const datedDeckArbitrary = createDatedDeckArbitrary([-1, 0, 1, 2, 3, 4, 5, 30]);

  it('no card is in the queue twice', () => {
    fc.assert(
      fc.property(datedDeckArbitrary, (deck) => {
        const questionNumbers = listQueueNumbers(deck);

        expect(questionNumbers).toEqual(uniq(questionNumbers));
      }),
    );
  });

  it('the due count is the number of grades that empty the queue', () => {
    fc.assert(
      fc.property(datedDeckArbitrary, fc.constantFrom(...GRADES), (initialDeck, grade) => {
        let deck = initialDeck;
        for (
          let dueCount = countDueCards(buildStudyQueue(deck, NOW));
          dueCount > 0;
          dueCount -= 1
        ) {
          const entry = buildStudyQueue(deck, NOW).find(hasKnownAnswer);
          deck = gradeQuestions(deck, [entry.question.number], grade);
        }

        expect(listQueueNumbers(deck)).toEqual([]);
      }),
    );
  });

  it('"Study ahead" offers 25 different cards', () => {
    fc.assert(
      fc.property(datedDeckArbitrary, (deck) => {
        expect(uniq(listNumbers(buildStudyAheadBatch(deck)))).toHaveLength(25);
      }),
    );
  });
});
