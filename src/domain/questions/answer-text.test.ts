import fc from 'fast-check';

import { createQuestion } from '@test/deck-fixtures';

import {
  getEasiestAnswers,
  removeOptionalWords,
  sortShortestFirst,
  splitAnswer,
} from './answer-text';

describe('splitAnswer', () => {
  it('marks the words in parentheses as optional', () => {
    expect(splitAnswer('(U.S.) Constitution')).toEqual([
      { text: '(U.S.)', isOptional: true },
      { text: ' Constitution', isOptional: false },
    ]);
  });

  it('treats an unclosed parenthesis as required', () => {
    expect(splitAnswer('Six (6 years')).toEqual([{ text: 'Six (6 years', isOptional: false }]);
  });

  it('preserves the wording of any answer', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('a', ' ', '(', ')') }), (answer) => {
        expect(
          splitAnswer(answer)
            .map((segment) => segment.text)
            .join(''),
        ).toBe(answer);
      }),
      { seed: 1 },
    );
  });
});

describe('removeOptionalWords', () => {
  it.each([
    ['Republic', 'Republic'],
    ['(U.S.) Constitution', 'Constitution'],
    ['Six (6) years', 'Six years'],
    ['(The basic) rights of Americans (today)', 'rights of Americans'],
    ['Senate and House (of Representatives), together', 'Senate and House, together'],
  ])('turns "%s" into "%s"', (answer, expected) => {
    expect(removeOptionalWords(answer)).toBe(expected);
  });
});

describe('sortShortestFirst', () => {
  it('measures only the required words', () => {
    expect(sortShortestFirst(['Hamilton', '(Justice John) Jay'])).toEqual([
      '(Justice John) Jay',
      'Hamilton',
    ]);
  });

  it('keeps the official order of a tie', () => {
    expect(sortShortestFirst(['Texas', 'Maine'])).toEqual(['Texas', 'Maine']);
  });
});

describe('getEasiestAnswers', () => {
  it('returns the requiredCount shortest answers', () => {
    const question = createQuestion(81, {
      answers: ['Massachusetts', 'Delaware', 'Georgia'],
      requiredCount: 2,
    });

    expect(getEasiestAnswers(question)).toEqual(['Georgia', 'Delaware']);
  });
});
