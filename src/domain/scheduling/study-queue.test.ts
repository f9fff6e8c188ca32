import { range } from 'es-toolkit';

import {
  createFutureCard,
  createLearningCard,
  createReviewCard,
  createTestDeck,
  gradeQuestions,
  listNumbers,
  listQueueNumbers,
  NOW,
  parseLocalTime,
  repeatEntry,
  UNSEEN,
} from '@test/deck-fixtures';

import { buildStudyAheadBatch, buildStudyQueue, countDueCards } from './study-queue';

describe('the order of the queue', () => {
  it('is Again cards, review cards, new cards, then learning cards graded Hard', () => {
    const deck = createTestDeck([
      { card: createLearningCard({ lastGrade: 'hard' }) },
      UNSEEN,
      { card: createReviewCard() },
      { card: createLearningCard() },
    ]);

    expect(listQueueNumbers(deck)).toEqual([4, 3, 2, 1]);
  });

  it('has the longest overdue review card first', () => {
    const deck = createTestDeck([
      { card: createReviewCard({ dueAt: parseLocalTime('2027-01-09T22:00') }) },
      { card: createReviewCard({ dueAt: parseLocalTime('2027-01-02T10:00') }) },
      { card: createReviewCard({ dueAt: parseLocalTime('2027-01-05T10:00') }) },
    ]);

    expect(listQueueNumbers(deck)).toEqual([2, 3, 1]);
  });

  it('keeps a review card graded Hard before the new cards', () => {
    const deck = createTestDeck([UNSEEN, { card: createReviewCard({ lastGrade: 'hard' }) }]);

    expect(listQueueNumbers(deck)).toEqual([2, 1]);
  });

  it('omits cards that are not due', () => {
    const deck = createTestDeck([
      { card: createFutureCard() },
      { card: createLearningCard({ dueAt: NOW + 1 }) },
    ]);

    expect(listQueueNumbers(deck)).toEqual([]);
  });
});

describe('new cards', () => {
  const unseenDeck = createTestDeck(repeatEntry(128, UNSEEN));

  it('are the first 25 in official order', () => {
    expect(listQueueNumbers(unseenDeck)).toEqual(range(1, 26));
  });

  it('are not replaced on the day that they are graded', () => {
    expect(listQueueNumbers(gradeQuestions(unseenDeck, range(1, 24), 'good'))).toEqual([24, 25]);
  });

  it('count once when they are graded twice', () => {
    const deck = gradeQuestions(gradeQuestions(unseenDeck, [1], 'again'), [1], 'good');

    expect(listQueueNumbers(deck)).toEqual(range(2, 26));
  });

  it('continue at midnight', () => {
    const deck = gradeQuestions(unseenDeck, range(1, 26), 'easy');

    expect(listQueueNumbers(deck, parseLocalTime('2027-01-10T00:00'))).toEqual(range(26, 51));
  });

  it('do not accumulate over missed days', () => {
    const deck = gradeQuestions(unseenDeck, [1], 'easy');

    expect(listQueueNumbers(deck, parseLocalTime('2027-01-12T10:00'))).toHaveLength(25);
  });

  it('stay finished after studying ahead exceeds the limit', () => {
    expect(listQueueNumbers(gradeQuestions(unseenDeck, range(1, 31), 'good'))).toEqual([]);
  });

  it('are not reduced by reviews', () => {
    const deck = createTestDeck([{ card: createReviewCard() }, ...repeatEntry(30, UNSEEN)]);

    expect(listQueueNumbers(gradeQuestions(deck, [1], 'good'))).toHaveLength(25);
  });
});

describe.each(['unknown', 'needsLocation'] as const)(
  'a card with answerStatus %s',
  (answerStatus) => {
    const deck = createTestDeck([UNSEEN, { answerStatus }, ...repeatEntry(30, UNSEEN)]);

    it('keeps its position and adds another new card', () => {
      expect(listQueueNumbers(deck)).toEqual(range(1, 27));
    });

    it('is not counted as due', () => {
      expect(countDueCards(buildStudyQueue(deck, NOW))).toBe(25);
    });

    it('is not offered when nothing else is due', () => {
      const caughtUpDeck = createTestDeck([
        { answerStatus },
        { answerStatus, card: createReviewCard() },
      ]);

      expect(listQueueNumbers(caughtUpDeck)).toEqual([]);
    });

    it('is not studied ahead', () => {
      expect(listNumbers(buildStudyAheadBatch(deck))).toEqual([1, ...range(3, 27)]);
    });
  },
);

describe('buildStudyAheadBatch', () => {
  it('has unseen cards first, then those reviewed longest ago', () => {
    const deck = createTestDeck([
      { card: createFutureCard({ lastReviewedAt: parseLocalTime('2027-01-08T10:00') }) },
      { card: createFutureCard({ lastReviewedAt: parseLocalTime('2027-01-02T10:00') }) },
      UNSEEN,
    ]);

    expect(listNumbers(buildStudyAheadBatch(deck))).toEqual([3, 2, 1]);
  });

  it('starts the next batch of 25 with the cards that the last one left out', () => {
    const deck = createTestDeck(repeatEntry(28, { card: createFutureCard() }));

    const nextBatch = buildStudyAheadBatch(gradeQuestions(deck, range(1, 26), 'good'));

    expect(listNumbers(nextBatch)).toEqual([26, 27, 28, ...range(1, 23)]);
  });

  it('offers each card once when all were graded today', () => {
    const deck = gradeQuestions(createTestDeck([UNSEEN, UNSEEN]), [1, 2], 'good');

    expect(listNumbers(buildStudyAheadBatch(deck))).toEqual([1, 2]);
  });
});

describe('an unseen card without an answer that Study has passed', () => {
  const laterEntry = {
    card: createFutureCard({ introducedAt: parseLocalTime('2027-01-08T10:00') }),
  };

  it('is not offered again while its name is unknown', () => {
    expect(
      listQueueNumbers(createTestDeck([{ answerStatus: 'unknown' }, laterEntry, UNSEEN])),
    ).toEqual([3]);
  });

  it('is offered again while it needs a location', () => {
    expect(
      listQueueNumbers(createTestDeck([{ answerStatus: 'needsLocation' }, laterEntry, UNSEEN])),
    ).toEqual([1, 3]);
  });
});
