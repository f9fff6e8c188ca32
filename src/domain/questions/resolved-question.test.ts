import { createQuestion, createSenatorQuestion } from '@test/deck-fixtures';

import { hasAnswerChanged } from './resolved-question';

describe('hasAnswerChanged', () => {
  it.each([
    ['a holder is replaced', ['Sanders', 'Leahy'], ['Sanders', 'Welch']],
    ['a seat becomes vacant', ['Sanders', 'Leahy'], ['Sanders']],
    ['a vacant seat is filled', ['Sanders'], ['Sanders', 'Welch']],
  ])('is true when %s', (_change, earlierNames, names) => {
    expect(hasAnswerChanged(createSenatorQuestion(names), earlierNames)).toBe(true);
  });

  it('ignores the order of the names', () => {
    expect(
      hasAnswerChanged(createSenatorQuestion(['Welch', 'Sanders']), ['Sanders', 'Welch']),
    ).toBe(false);
  });

  it('is false while the answer is unknown', () => {
    expect(hasAnswerChanged(createSenatorQuestion([]), ['Sanders'])).toBe(false);
  });

  it('is false for a question that is not dynamic', () => {
    expect(hasAnswerChanged(createQuestion(2), ['The Constitution'])).toBe(false);
  });
});
