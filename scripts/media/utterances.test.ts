import { VETO_QUESTION } from '@test/media-fixture';

import { getAnswerUtterances, getQuestionUtterances } from './utterances';

describe('getQuestionUtterances', () => {
  it('splits a question into sentences', () => {
    const question = { ...VETO_QUESTION, text: 'There were 13 original states. Name five.' };

    expect(getQuestionUtterances(question)).toEqual([
      'There were thirteen original states.',
      'Name five.',
    ]);
  });

  it('does not split at an initial', () => {
    const question = { ...VETO_QUESTION, text: 'What did Susan B. Anthony do?' };

    expect(getQuestionUtterances(question)).toEqual(['What did Susan B. Anthony do?']);
  });
});

describe('getAnswerUtterances', () => {
  it('reads a single answer without an instruction', () => {
    expect(getAnswerUtterances(VETO_QUESTION)).toEqual(['The President of the United States']);
  });

  it('says how many of the listed answers are required', () => {
    const question = {
      ...VETO_QUESTION,
      answers: ['life', 'liberty', 'happiness'],
      requiredCount: 2,
    };

    expect(getAnswerUtterances(question)).toEqual([
      'Say two of these.',
      'life',
      'liberty',
      'happiness',
    ]);
  });
});
