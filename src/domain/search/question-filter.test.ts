import { createQuestion } from '@test/deck-fixtures';

import { createQuestionFilter } from './question-filter';

const QUESTION = createQuestion(23, {
  text: "Who is one of your state's U.S. senators now?",
  answers: ['Ben Ray Luján', '(The) 14th Amendment', 'Twenty-seven (27)'],
});

describe('createQuestionFilter', () => {
  it.each([
    ['an empty query', '  '],
    ['any case and spacing', '  SENATORS   who '],
    ['the start of a word', 'sena'],
    ['a long word with one typing error', 'senaters'],
    ['an abbreviation without periods', 'us senators'],
    ['a curly apostrophe', 'state’s'],
    ['a name without its accent', 'lujan'],
    ['words without their hyphen', 'twenty seven'],
    ['the question number', '23'],
    ['a formatted question number', '#023'],
    ['a number in an answer', '27'],
    ['an ordinal without its suffix', '14 amendment'],
    ['regular expression characters', '(27)*['],
  ])('matches %s: "%s"', (_description, query) => {
    expect(createQuestionFilter(query)(QUESTION)).toBe(true);
  });

  it.each([
    ['a query with one absent word', 'senators president'],
    ['the middle of a word', 'nator'],
    ['part of a number', '2'],
    ['another script', '参议员'],
  ])('rejects %s: "%s"', (_description, query) => {
    expect(createQuestionFilter(query)(QUESTION)).toBe(false);
  });
});
