import {
  createFutureCard,
  createLearningCard,
  createQuestion,
  createReviewCard,
  createSenatorQuestion,
  createTestDeck,
  listQueueNumbers,
  NOW,
  UNSEEN,
} from '@test/deck-fixtures';

import { countCardStatuses, createDeck } from './deck';
import { reviewCard } from './review-card';

const STUDIED_CARD = createFutureCard({ studiedAnswers: ['Sanders', 'Welch'] });

function createSenatorDeck(names: string[], card = STUDIED_CARD) {
  return createDeck([createSenatorQuestion(names)], { '2025-001': card }, null);
}

describe('createDeck', () => {
  it('ignores the cards of the other test version', () => {
    const cards = { '2008-001': createReviewCard({ questionId: '2008-001' }) };

    expect(createDeck([createQuestion(1)], cards, null).entries[0].card).toBeNull();
  });

  it('keeps a card when a bank update rewords its answers', () => {
    const question = createQuestion(1, { answers: ['The Constitution'] });

    const deck = createDeck([question], { '2025-001': createFutureCard() }, null);

    expect(deck.entries).toEqual([{ question, card: createFutureCard(), hasNewAnswer: false }]);
  });
});

describe('a card studied with Sanders and Welch', () => {
  it.each([
    [['Sanders', 'Balint'], true],
    [['Sanders'], true],
    [['Welch', 'Sanders'], false],
    [[], false],
  ])('with the answers %j has a new answer: %s', (names, expected) => {
    expect(createSenatorDeck(names).entries[0].hasNewAnswer).toBe(expected);
  });
});

describe('a card with a new answer', () => {
  const deck = createSenatorDeck(['Padilla', 'Schiff']);
  const [entry] = deck.entries;

  it('is due', () => {
    expect(listQueueNumbers(deck)).toEqual([1]);
  });

  it('restarts from the first interval', () => {
    expect(reviewCard(entry, 'good', null, NOW).intervalDays).toBe(1);
  });

  it('keeps its ease and its counts', () => {
    expect(entry.card).toMatchObject({ ease: 2.5, reps: 3, lapses: 0 });
  });

  it('precedes new cards even when its last grade was Hard', () => {
    const questions = [createSenatorQuestion(['Padilla']), createQuestion(2)];
    const cards = { '2025-001': { ...STUDIED_CARD, lastGrade: 'hard' as const } };

    expect(listQueueNumbers(createDeck(questions, cards, null))).toEqual([1, 2]);
  });

  it('is no longer marked after a grade', () => {
    const gradedCard = reviewCard(entry, 'again', null, NOW);

    expect(createSenatorDeck(['Padilla', 'Schiff'], gradedCard).entries[0].hasNewAnswer).toBe(
      false,
    );
  });
});

describe('countCardStatuses', () => {
  it('counts cards by their last grade', () => {
    const deck = createTestDeck([
      UNSEEN,
      UNSEEN,
      { card: createLearningCard() },
      { card: createReviewCard() },
    ]);

    expect(countCardStatuses(deck)).toEqual({ again: 1, hard: 0, good: 1, easy: 0, new: 2 });
  });
});
