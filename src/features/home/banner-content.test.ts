import {
  createFutureCard,
  createLearningCard,
  createReviewCard,
  createTestDeck,
  NOW,
  parseLocalTime,
  repeatEntry,
  UNSEEN,
} from '@test/deck-fixtures';

import { getBannerContent } from './banner-content';

describe('getBannerContent', () => {
  it.each([
    [null, 'Add interview date'],
    ['2027-01-08', 'Add interview date'],
    ['2027-01-09', 'Interview today'],
    ['2027-01-10', 'Interview tomorrow'],
    ['2027-02-02', 'Interview in 24 days'],
  ])('labels the interview date %s "%s"', (interviewDate, expectedLabel) => {
    expect(getBannerContent(createTestDeck([UNSEEN], interviewDate), NOW).dateLabel).toBe(
      expectedLabel,
    );
  });

  it('counts due and new cards, and estimates their time', () => {
    const deck = createTestDeck([{ card: createReviewCard() }, ...repeatEntry(8, UNSEEN)]);

    expect(getBannerContent(deck, NOW)).toMatchObject({
      title: '9 cards',
      caption: 'due today · about 3 min',
    });
  });

  it.each([
    ['Next card in 7 min', createLearningCard({ dueAt: parseLocalTime('2027-01-09T10:07') })],
    [
      'Good work. See you tomorrow.',
      createReviewCard({ dueAt: parseLocalTime('2027-01-10T20:00') }),
    ],
    ['Nothing is due tomorrow.', createFutureCard()],
  ])('says "%s" when caught up', (caption, card) => {
    expect(getBannerContent(createTestDeck([{ card }]), NOW)).toMatchObject({
      title: 'All caught up',
      caption,
    });
  });

  it('wishes good luck after the cards of the interview day', () => {
    const deck = createTestDeck(
      [{ card: createFutureCard({ lastReviewedAt: NOW }) }],
      '2027-01-09',
    );

    expect(getBannerContent(deck, NOW).caption).toBe('Good luck today!');
  });
});
