import {
  createFutureCard,
  createLearningCard,
  createTestDeck,
  gradeQuestions,
  listNumbers,
  NOW,
  parseLocalTime,
  UNSEEN,
} from '@test/deck-fixtures';

import type { Grade } from './card-state';
import type { Deck } from './deck';
import { buildSessionQueue } from './session-queue';
import { createSession, reduceSession, type SessionEvent } from './session-reducer';
import { buildStudyQueue } from './study-queue';

function listSessionNumbers(deck: Deck, event: SessionEvent, now = NOW) {
  const session = reduceSession(createSession(now, []), event);
  return listNumbers(buildSessionQueue(deck, buildStudyQueue(deck, now), session));
}

describe('buildSessionQueue', () => {
  it('keeps the card on screen before a due Again card', () => {
    const deck = createTestDeck([{ card: createLearningCard() }, UNSEEN, UNSEEN]);

    expect(listSessionNumbers(deck, { type: 'cardShown', questionId: '2025-002' })).toEqual([
      2, 1, 3,
    ]);
  });

  it('offers a due card once, before the rest of its "Study ahead" batch', () => {
    const deck = createTestDeck([{ card: createFutureCard() }, { card: createLearningCard() }]);
    const questionIds = ['2025-001', '2025-002'];

    expect(listSessionNumbers(deck, { type: 'studyAheadStarted', questionIds })).toEqual([2, 1]);
  });

  it('omits a "Study ahead" card whose answer became unknown', () => {
    const deck = createTestDeck([{ card: createFutureCard(), answerStatus: 'unknown' }]);
    const questionIds = ['2025-001'];

    expect(listSessionNumbers(deck, { type: 'studyAheadStarted', questionIds })).toEqual([]);
  });

  it('omits only the unknown card that was skipped', () => {
    const deck = createTestDeck([{ answerStatus: 'unknown' }, { answerStatus: 'unknown' }, UNSEEN]);

    expect(listSessionNumbers(deck, { type: 'cardSkipped', questionId: '2025-001' })).toEqual([
      2, 3,
    ]);
  });

  it('omits every local card after the lookup was skipped', () => {
    const deck = createTestDeck([
      { answerStatus: 'needsLocation' },
      { answerStatus: 'needsLocation' },
      UNSEEN,
    ]);

    expect(listSessionNumbers(deck, { type: 'lookupSkipped' })).toEqual([3]);
  });
});

describe('a card graded at 23:58', () => {
  function listNumbersAfterMidnight(grade: Grade) {
    const reviewedAt = parseLocalTime('2027-01-09T23:58');
    const deck = gradeQuestions(createTestDeck([UNSEEN]), [1], grade, reviewedAt);
    const review = {
      questionId: '2025-001',
      grade,
      reviewedAt,
      previousCard: null,
      previousStreaks: [],
    };
    return listSessionNumbers(
      deck,
      { type: 'cardGraded', review },
      parseLocalTime('2027-01-10T00:10'),
    );
  }

  it('does not return in that session after Good', () => {
    expect(listNumbersAfterMidnight('good')).toEqual([]);
  });

  it.each(['again', 'hard'] as const)('returns in that session after %s', (grade) => {
    expect(listNumbersAfterMidnight(grade)).toEqual([1]);
  });
});
