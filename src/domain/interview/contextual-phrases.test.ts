import { getQuestion, listQuestions } from '@test/test-content';

import { listContextualPhrases } from './contextual-phrases';

const VERMONT = { state: 'VT', district: '0' };

describe('listContextualPhrases', () => {
  it('lists hard civics terms without a location', () => {
    expect(listContextualPhrases(listQuestions())).toContain('E Pluribus Unum');
  });

  it("lists the user's senators and capital", () => {
    expect(listContextualPhrases(listQuestions('2025', VERMONT))).toEqual(
      expect.arrayContaining([...getQuestion(23, VERMONT).answers, 'Montpelier']),
    );
  });

  it('omits the sentences for offices that do not exist', () => {
    const phrases = listContextualPhrases(listQuestions('2025', { state: 'DC', district: '0' }));

    expect(phrases).not.toContain('D.C. has no U.S. senators');
  });

  it.each(['2008', '2025'])("stays within Apple's limit of 100 on the %s test", (testVersion) => {
    expect(listContextualPhrases(listQuestions(testVersion, VERMONT)).length).toBeLessThanOrEqual(
      100,
    );
  });
});
