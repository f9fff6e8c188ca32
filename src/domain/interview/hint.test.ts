import { gradeAnswer } from '@/domain/grading/grade-answer';
import { getEasiestAnswers, removeOptionalWords } from '@/domain/questions/answer-text';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import { listQuestions } from '@test/test-content';

import { createHint } from './hint';
import { createHelpUtterance } from './round-media';

describe('createHint', () => {
  it.each([
    ['(The) Civil War', 'C____ W__'],
    ['Twenty-seven (27)', 'T_____-s____'],
    ['Six (6) years', 'S__ y____'],
    ["The country's birthday", 'T__ c________ b_______'],
    ['Ben Ray Luján', 'B__ R__ L____'],
    ['1920', '19__'],
    ['July 4, 1776', 'J___ _, 17__'],
  ])('turns "%s" into "%s"', (answer, expectedHint) => {
    expect(createHint(answer)).toBe(expectedHint);
  });
});

describe.each([
  ['2008', 'VT'],
  ['2025', 'VT'],
  ['2025', 'DC'],
  ['2025', 'PR'],
])('help for every question of the %s test in %s', (testVersion, state) => {
  function listQuestionIds(predicate: (question: ResolvedQuestion) => boolean) {
    return listQuestions(testVersion, { state, district: '0' })
      .filter((question) => question.answerStatus === 'known' && predicate(question))
      .map(({ id }) => id);
  }

  function listHints(question: ResolvedQuestion) {
    return getEasiestAnswers(question).map(createHint);
  }

  function isCorrect(question: ResolvedQuestion, transcript: string) {
    return gradeAnswer(question, transcript).verdict === 'correct';
  }

  it('hints at as many answers as are required', () => {
    expect(
      listQuestionIds((question) => listHints(question).length !== question.requiredCount),
    ).toEqual([]);
  });

  it('shows the start of a word and hides its rest in each hint', () => {
    const isUseful = (hint: string) => /[\p{L}\p{N}]_/u.test(hint);

    expect(listQuestionIds((question) => !listHints(question).every(isUseful))).toEqual([]);
  });

  it('never shows two letters in a row', () => {
    expect(listQuestionIds((question) => /\p{L}{2}/u.test(listHints(question).join()))).toEqual([]);
  });

  it('shows an answer that is graded correct without its optional words', () => {
    const readAnswer = (question: ResolvedQuestion) =>
      getEasiestAnswers(question).map(removeOptionalWords).join(' ');

    expect(listQuestionIds((question) => !isCorrect(question, readAnswer(question)))).toEqual([]);
  });

  it('speaks an answer that is graded correct when repeated', () => {
    expect(
      listQuestionIds((question) => !isCorrect(question, createHelpUtterance(question).text)),
    ).toEqual([]);
  });
});
