import { getQuestion } from '@test/fixtures/grading/questions';

import { hasAnswerStarted } from './has-answer-started';

describe('hasAnswerStarted', () => {
  const question = getQuestion('2025-002');

  it.each([
    '',
    'um',
    'let',
    'let me',
    'let me think',
    'give me a',
    'give me one sec',
    'I am trying',
    'I am trying to remember',
    "I'm not",
    "I'm not sure",
    'I think it is the',
    'okay, the supreme law of the land is',
  ])('is false for "%s"', (transcript) => {
    expect(hasAnswerStarted(question, transcript)).toBe(false);
  });

  it.each(['the Constitution', 'um, the Bill', 'banana', "I don't know"])(
    'is true for "%s"',
    (transcript) => {
      expect(hasAnswerStarted(question, transcript)).toBe(true);
    },
  );

  it('is true for the wrong answer "one"', () => {
    expect(hasAnswerStarted(getQuestion('2025-027'), 'one')).toBe(true);
  });
});
