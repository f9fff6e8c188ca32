import {
  createEntry,
  createFutureCard,
  createLearningCard,
  createReviewCard,
  NOW,
  parseLocalTime,
  UNSEEN,
  type EntryOptions,
} from '@test/deck-fixtures';

import { formatDueStatus } from './format-due-status';

describe('formatDueStatus', () => {
  it.each<[string, EntryOptions]>([
    ['Not studied yet', UNSEEN],
    ['Needs your location', { answerStatus: 'needsLocation' }],
    ['Answer recently changed', { answerStatus: 'unknown', card: createReviewCard() }],
    ['Due now', { card: createLearningCard() }],
    ['Due in 7 min', { card: createLearningCard({ dueAt: parseLocalTime('2027-01-09T10:07') }) }],
    ['Due today', { card: createReviewCard({ dueAt: parseLocalTime('2027-01-02T10:00') }) }],
    ['Due tomorrow', { card: createReviewCard({ dueAt: parseLocalTime('2027-01-10T00:00') }) }],
    ['Due in 23 days', { card: createFutureCard() }],
  ])('says "%s"', (expected, options) => {
    expect(formatDueStatus(createEntry(options), NOW)).toBe(expected);
  });
});
