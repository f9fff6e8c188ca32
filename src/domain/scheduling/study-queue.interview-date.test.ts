import { range } from 'es-toolkit';

import {
  createFutureCard,
  createReviewCard,
  createTestDeck,
  gradeQuestions,
  listQueueNumbers,
  parseLocalTime,
  repeatEntry,
  UNSEEN,
} from '@test/deck-fixtures';

import type { Deck } from './deck';

/** Grades the whole queue Good on each date, and returns the size of each queue. */
function countDailyCards(initialDeck: Deck, dates: string[]) {
  let deck = initialDeck;
  return dates.map((date) => {
    const now = parseLocalTime(`${date}T10:00`);
    const questionNumbers = listQueueNumbers(deck, now);
    deck = gradeQuestions(deck, questionNumbers, 'good', now);
    return questionNumbers.length;
  });
}

describe('128 unseen cards on January 9', () => {
  it.each([
    ['2027-03-01', 25],
    ['2027-01-16', 25],
    ['2027-01-15', 26],
    ['2027-01-14', 32],
    ['2027-01-11', 128],
    ['2027-01-10', 128],
  ])('with an interview on %s give %d new cards', (interviewDate, expectedCount) => {
    expect(listQueueNumbers(createTestDeck(repeatEntry(128, UNSEEN), interviewDate))).toHaveLength(
      expectedCount,
    );
  });

  it('keep their raised limit through the day', () => {
    const deck = createTestDeck(repeatEntry(128, UNSEEN), '2027-01-14');

    expect(listQueueNumbers(gradeQuestions(deck, range(1, 31), 'good'))).toEqual([31, 32]);
  });

  it('ignore a past date', () => {
    expect(listQueueNumbers(createTestDeck(repeatEntry(128, UNSEEN), '2027-01-08'))).toHaveLength(
      25,
    );
  });
});

describe('the final review before January 13', () => {
  const deck = createTestDeck(repeatEntry(10, { card: createFutureCard() }), '2027-01-13');

  it('has not started 5 days before', () => {
    expect(listQueueNumbers(deck, parseLocalTime('2027-01-08T23:59'))).toEqual([]);
  });

  it('is spread evenly over 4 days', () => {
    const dates = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-12'];

    expect(countDailyCards(deck, dates)).toEqual([3, 3, 2, 2]);
  });

  it('moves the cards of missed days to the remaining days', () => {
    expect(countDailyCards(deck, ['2027-01-09', '2027-01-12'])).toEqual([3, 7]);
  });

  it("adds no cards once the day's share is graded", () => {
    expect(countDailyCards(deck, ['2027-01-09', '2027-01-09'])).toEqual([3, 0]);
  });

  it("keeps the day's share while it is being graded", () => {
    expect(listQueueNumbers(gradeQuestions(deck, [1, 2], 'good'))).toEqual([3]);
  });

  it("stays finished after studying ahead exceeds the day's share", () => {
    expect(listQueueNumbers(gradeQuestions(deck, [1, 2, 3, 4], 'good'))).toEqual([]);
  });

  it('does not change the schedule', () => {
    expect(gradeQuestions(deck, [1], 'good').entries[0].card).toMatchObject({
      intervalDays: 33,
      dueAt: parseLocalTime('2027-02-01T10:00'),
    });
  });

  it('starts with the longest interval', () => {
    const entries = [20, 60, 40].map((intervalDays) => ({
      card: createFutureCard({ intervalDays }),
    }));

    expect(
      listQueueNumbers(createTestDeck(entries, '2027-01-13'), parseLocalTime('2027-01-12T10:00')),
    ).toEqual([2, 3, 1]);
  });

  it('comes after due reviews and before new cards', () => {
    const entries = [UNSEEN, { card: createFutureCard() }, { card: createReviewCard() }];

    expect(listQueueNumbers(createTestDeck(entries, '2027-01-13'))).toEqual([3, 2, 1]);
  });

  it('includes a card that is due on the day of the interview', () => {
    const card = createReviewCard({ dueAt: parseLocalTime('2027-01-13T00:00') });

    expect(listQueueNumbers(createTestDeck([{ card }], '2027-01-13'))).toEqual([1]);
  });

  it.each([
    [
      'is due before the interview',
      { card: createReviewCard({ dueAt: parseLocalTime('2027-01-12T23:00') }) },
    ],
    [
      'was seen in those days',
      { card: createFutureCard({ lastReviewedAt: parseLocalTime('2027-01-09T00:00') }) },
    ],
    ['has no known answer', { card: createFutureCard(), answerStatus: 'unknown' as const }],
  ])('omits a card that %s', (_reason, entry) => {
    expect(listQueueNumbers(createTestDeck([entry, UNSEEN], '2027-01-13'))).toEqual([2]);
  });
});

describe('the day of the interview', () => {
  const entries = [
    ...repeatEntry(5, { card: createReviewCard({ ease: 2.8 }) }),
    ...repeatEntry(19, { card: createFutureCard({ ease: 2.5 }) }),
    { card: createFutureCard({ ease: 1.3 }) },
  ];
  const deck = createTestDeck(entries, '2027-01-09');

  it('offers the 20 lowest-ease cards, lowest first', () => {
    expect(listQueueNumbers(deck)).toEqual([25, ...range(6, 25)]);
  });

  it('ends after those 20', () => {
    expect(listQueueNumbers(gradeQuestions(deck, range(6, 26), 'good'))).toEqual([]);
  });

  it('stays finished after studying ahead exceeds 20 cards', () => {
    expect(listQueueNumbers(gradeQuestions(deck, range(5, 26), 'good'))).toEqual([]);
  });

  it('omits a card with no known answer', () => {
    const unknownEntry = { card: createFutureCard(), answerStatus: 'unknown' as const };

    expect(listQueueNumbers(createTestDeck([unknownEntry, UNSEEN], '2027-01-09'))).toEqual([2]);
  });

  it('returns a card graded Again after 10 minutes', () => {
    const gradedDeck = gradeQuestions(gradeQuestions(deck, range(6, 25), 'good'), [25], 'again');

    expect(listQueueNumbers(gradedDeck, parseLocalTime('2027-01-09T10:10'))).toEqual([25]);
  });

  it('leaves the other due cards for the next day', () => {
    expect(countDailyCards(deck, ['2027-01-09', '2027-01-10'])).toEqual([20, 5]);
  });

  it('starts with a changed answer, whatever its ease', () => {
    const changedEntry = {
      card: createReviewCard({ ease: 3, intervalDays: 0 }),
      hasNewAnswer: true,
    };

    expect(listQueueNumbers(createTestDeck([...entries, changedEntry], '2027-01-09'))).toEqual([
      26,
      25,
      ...range(6, 24),
    ]);
  });

  it('adds unseen cards when fewer than 20 were studied', () => {
    const beginnerDeck = createTestDeck(
      [...repeatEntry(30, UNSEEN), { card: createFutureCard() }],
      '2027-01-09',
    );

    expect(listQueueNumbers(beginnerDeck)).toEqual([31, ...range(1, 20)]);
  });
});
