import fc from 'fast-check';

import questions2008 from '@content/questions/2008.json';
import questions2025 from '@content/questions/2025.json';

import type { Question } from './question';
import { getSpokenAnswer, getSpokenQuestion } from './spoken-text';

describe('getSpokenQuestion', () => {
  it.each([
    ['Name your U.S. Representative.', 'Name your U S Representative.'],
    ['What did Martin Luther King, Jr. do?', 'What did Martin Luther King Junior do?'],
    ['Who was President during World War I?', 'Who was President during World War One?'],
    ['What is the "rule of law"?', 'What is the rule of law?'],
  ])('reads %s as %s', (text, expected) => {
    expect(getSpokenQuestion({ text } as Question)).toBe(expected);
  });
});

describe('getSpokenAnswer', () => {
  it.each([
    ['twenty-seven (27)', 'twenty-seven'],
    ['Six (6) years', 'Six years'],
    ['between eighteen (18) and twenty-six (26)', 'between eighteen and twenty-six'],
  ])('says the number in %s once', (answer, expected) => {
    expect(getSpokenAnswer(answer)).toBe(expected);
  });

  it.each([
    ['(Thomas) Jefferson', 'Thomas Jefferson'],
    ["You don't have to pay (a poll tax) to vote.", "You don't have to pay a poll tax to vote."],
  ])('reads the optional words of %s as part of the phrase', (answer, expected) => {
    expect(getSpokenAnswer(answer)).toBe(expected);
  });

  it.each([
    ['Secretary of War (Defense)', 'Secretary of War, or Secretary of Defense'],
    ['Intolerable (Coercive) Acts', 'Intolerable Acts, or Coercive Acts'],
    ["Presidents Day (Washington's Birthday)", "Presidents Day, or Washington's Birthday"],
    ['(Battle of) Antietam/Sharpsburg', 'Battle of Antietam, or Sharpsburg'],
    [
      'President at the end of (during) the Korean War',
      'President at the end of the Korean War, or during the Korean War',
    ],
  ])('separates the alternatives of %s', (answer, expected) => {
    expect(getSpokenAnswer(answer)).toBe(expected);
  });

  it.each([
    ['freed the slaves (Emancipation Proclamation)', 'freed the slaves, Emancipation Proclamation'],
    ['The Great Crash (1929)', 'The Great Crash, nineteen twenty-nine'],
    ['Axis Powers (Germany, Italy, and Japan)', 'Axis Powers, Germany, Italy, and Japan'],
  ])('pauses before the explanation in %s', (answer, expected) => {
    expect(getSpokenAnswer(answer)).toBe(expected);
  });

  it.each([
    ['July 4, 1776', 'July fourth, seventeen seventy-six'],
    ['September 11, 2001', 'September eleventh, two thousand one'],
    ['1803', 'eighteen oh three'],
    ['1900', 'nineteen hundred'],
    ['2025', 'twenty twenty-five'],
    ['the 1800s', 'the eighteen hundreds'],
    ['the 22nd Amendment', 'the twenty-second Amendment'],
    ['50 states', 'fifty states'],
    ['9/11', 'nine eleven'],
  ])('spells out %s as %s', (answer, expected) => {
    expect(getSpokenAnswer(answer)).toBe(expected);
  });

  it.each([
    ['John G. Roberts, Jr.', 'John G. Roberts Junior'],
    ['Nicholas J. Begich III', 'Nicholas J. Begich the Third'],
    ['World War II', 'World War Two'],
    ['St. Paul', 'Saint Paul'],
    ['Washington, D.C.', 'Washington, D C'],
    ['USSR', 'U S S R'],
  ])('expands %s to %s', (answer, expected) => {
    expect(getSpokenAnswer(answer)).toBe(expected);
  });

  it.each(['Nydia M. Velázquez', 'about 760,000 people'])('leaves %s unchanged', (answer) => {
    expect(getSpokenAnswer(answer)).toBe(answer);
  });

  it('leaves only words and sentence punctuation in the official answers', () => {
    const answers = [...questions2008, ...questions2025].flatMap((question) => question.answers);

    const unspeakableAnswers = answers
      .map(getSpokenAnswer)
      .filter((text) => /[^a-z ,.'-]/i.test(text));

    expect(unspeakableAnswers).toEqual([]);
  });

  it('spells out every year from 1500 to 2099', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1500, max: 2099 }), (year) => {
        expect(getSpokenAnswer(String(year))).toMatch(/^[a-z -]+$/);
      }),
      { seed: 1 },
    );
  });
});
