import { getQuestion } from '@test/fixtures/grading/questions';

import { gradeAnswer } from './grade-answer';

const SUPREME_LAW = '2025-002';
const AMENDMENT_COUNT = '2025-007';
const RULE_OF_LAW = '2025-013';
const PARTS_OF_CONGRESS = '2025-019';
const SENATE_TERM = '2025-022';
const PRESIDENT_TERM = '2025-036';
const SIGNS_BILLS = '2025-043';
const HIGHEST_COURT = '2025-052';
const THREE_RIGHTS = '2025-065';
const TWO_PROMISES = '2025-067';
const DECLARATION_DATE = '2025-079';
const EMANCIPATION = '2025-095';
const THREE_STATES = '2008-064';
const EISENHOWER_WAR = '2008-082';

function gradeById(id: string, transcript: string) {
  return gradeAnswer(getQuestion(id), transcript);
}

describe('gradeAnswer', () => {
  it.each([
    ['a whole sentence', SUPREME_LAW, 'The supreme law of the land is the Constitution.'],
    ['a paraphrase', RULE_OF_LAW, 'even the president has to obey the law'],
    ['learner grammar', EMANCIPATION, 'it make the slave free'],
    ['another word order', DECLARATION_DATE, '1776, the fourth of July'],
    ['a surname', '2025-078', 'Jefferson'],
    ['a bare number', AMENDMENT_COUNT, '27'],
    ['a hedge', SENATE_TERM, "I'm not sure, maybe six"],
    ['a false start', AMENDMENT_COUNT, 'twenty uh twenty-seven'],
    ['a negative right answer', RULE_OF_LAW, 'nobody is above the law'],
    ['an answer after the question', SIGNS_BILLS, 'who signs bills to become laws the president'],
    ['a wrong fact as background', SIGNS_BILLS, 'after Congress votes the President signs'],
    ['a list as background', '2025-078', 'Jefferson, with Franklin and Adams'],
    ['a true statement about a wrong answer', '2025-017', 'executive, Congress is legislative'],
    [
      'a disqualifier about someone else',
      '2025-086',
      'first President, Adams was second President',
    ],
    ['a harmful action that is the answer', '2025-094', 'he destroyed slavery'],
    ['a denied harmful action', '2025-006', 'the government cannot take away our rights'],
    ['a word heard as several', '2008-013', 'you dish all'],
    ['an inflection heard as two words', '2025-068', 'natural ization'],
    ['a misspelled first name', '2008-070', 'yorch washington'],
    ['a denied wrong answer', SENATE_TERM, "it's not four it's six"],
    ['a sound-alike', SIGNS_BILLS, 'the precedent'],
    ['a number written as its homophone', PRESIDENT_TERM, 'for years'],
    ['a typing error', SUPREME_LAW, 'the consitution'],
    ['a stray letter for a space', HIGHEST_COURT, 'supremebcourt'],
    ['an answer from the official note', '2025-120', 'on the Hudson'],
    ['a tribe beyond the printed list', '2025-117', 'Comanche'],
    ['one wrong item among enough right ones', THREE_STATES, 'Georgia Ohio Virginia Delaware'],
    ['two items that share a word', THREE_STATES, 'North and South Carolina and Georgia'],
  ])('accepts %s', (_kind, id, transcript) => {
    expect(gradeById(id, transcript).verdict).toBe('correct');
  });

  it.each([
    ['a longer title', SIGNS_BILLS, 'the Vice President', 'contradicted'],
    ['the other world war', EISENHOWER_WAR, 'World War I', 'contradicted'],
    ['part of a number', AMENDMENT_COUNT, 'twenty', 'contradicted'],
    ['the right number with a wrong unit', SENATE_TERM, 'six months', 'contradicted'],
    ['a wrong year', DECLARATION_DATE, 'July 4, 1787', 'contradicted'],
    ['a wrong ending', '2008-008', 'declared our independence from France', 'contradicted'],
    ['a keyword after a harmful action', '2025-085', 'he burned libraries', 'severalGuesses'],
    ['another first name', '2025-083', 'Lewis Hamilton', 'contradicted'],
    ['a second choice', SIGNS_BILLS, 'the President, other choice is Congress', 'severalGuesses'],
    ['a reversed statement', '2025-101', 'we attacked German ships', 'unrecognized'],
    ['a negated answer', SUPREME_LAW, "I don't think it's the Constitution", 'negated'],
    ['a negated verb', EMANCIPATION, 'it did not free the slaves', 'negated'],
    ['a negated subject', SIGNS_BILLS, 'the President does not sign bills', 'negated'],
    ['a negated reason', '2025-035', 'not because of population', 'negated'],
    ['a double negative', '2025-110', 'not to stop communism', 'negated'],
    ['alternatives', SENATE_TERM, 'four or six years', 'severalGuesses'],
    ['a list of guesses', SIGNS_BILLS, 'Congress, the President, the courts', 'severalGuesses'],
    ['an echo', SUPREME_LAW, 'the supreme law of the land', 'echo'],
    ['giving up', SUPREME_LAW, "sorry, I don't know", 'gaveUp'],
    ['fillers alone', SUPREME_LAW, 'um, uh', 'empty'],
  ])('rejects %s', (_kind, id, transcript, reason) => {
    expect(gradeById(id, transcript)).toMatchObject({ verdict: 'missing', reason });
  });

  it('reads nothing after 500 characters', () => {
    expect(gradeById(SUPREME_LAW, `${' '.repeat(500)}Constitution`).verdict).toBe('missing');
  });

  describe('self-corrections', () => {
    it.each([
      [SENATE_TERM, 'four, no wait, six'],
      [SENATE_TERM, 'four no six'],
      [SIGNS_BILLS, 'Congress, I mean the President'],
      [DECLARATION_DATE, 'July 4 1775 no 1776'],
      [EISENHOWER_WAR, 'World War one no two'],
      ['2008-081', 'Germany, Japan and Russia, no, Italy'],
    ])('accepts the last word in %s: %s', (id, transcript) => {
      expect(gradeById(id, transcript).verdict).toBe('correct');
    });

    it('withdraws a right answer that the user replaces', () => {
      expect(gradeById(SENATE_TERM, 'six, no wait, four').reason).toBe('retracted');
    });

    it('withdraws only the last item of a list', () => {
      const result = gradeById(THREE_STATES, 'Virginia, Delaware, Georgia, no wait, Florida');

      expect(result.matchedAnswers).toEqual(['Virginia', 'Delaware']);
    });

    it('does not take an apology for a correction', () => {
      expect(gradeById(SENATE_TERM, 'six, sorry, I am nervous').verdict).toBe('correct');
    });
  });

  describe('counting', () => {
    it('lists the easiest answers that a short list lacks', () => {
      expect(gradeById(THREE_RIGHTS, 'religion')).toMatchObject({
        verdict: 'partial',
        matchedAnswers: ['Freedom of religion'],
        missingAnswers: ['Freedom of speech', 'Freedom of assembly'],
      });
    });

    it('counts an item once, however it is worded', () => {
      const result = gradeById(THREE_RIGHTS, 'free speech, to speak and to talk');

      expect(result.matchedAnswers).toEqual(['Freedom of speech']);
    });

    it('counts a phrase that fits two answers once', () => {
      expect(gradeById(TWO_PROMISES, 'serve the country in the military').verdict).toBe('partial');
    });

    it('names the missing part of an answer', () => {
      expect(gradeById(PARTS_OF_CONGRESS, 'the Senate')).toMatchObject({
        verdict: 'partial',
        missingAnswers: ['the House'],
      });
    });

    it('lists no missing answer when the verdict is correct', () => {
      expect(gradeById(PARTS_OF_CONGRESS, 'House and Senate').missingAnswers).toEqual([]);
    });
  });

  describe('matched spans', () => {
    it.each([
      ['2008-005', 'Um, it’s the Bill of Rights.', ['Bill of Rights']],
      [AMENDMENT_COUNT, 'There are twenty-seven', ['twenty-seven']],
      [THREE_STATES, 'Mary land, Texas and Georgia', ['Mary land', 'Georgia']],
      ['2008-100', 'Christmas and Labor Day', ['Christmas', 'Labor Day']],
      [SENATE_TERM, 'not six', []],
    ])('marks the original words in %s: %s', (id, transcript, expectedTexts) => {
      const { matchedSpans } = gradeById(id, transcript);

      expect(matchedSpans.map(({ start, end }) => transcript.slice(start, end))).toEqual(
        expectedTexts,
      );
    });
  });

  describe('without a rubric', () => {
    it.each([
      [EMANCIPATION, 'the slaves were freed', 'correct'],
      [EMANCIPATION, 'the slaves', 'missing'],
      [SIGNS_BILLS, 'the Vice President', 'missing'],
      [AMENDMENT_COUNT, '26 or 27', 'missing'],
    ])('grades %s: %s as %s', (id, transcript, verdict) => {
      const question = { ...getQuestion(id), rubric: undefined, dynamicAnswers: undefined };

      expect(gradeAnswer(question, transcript).verdict).toBe(verdict);
    });
  });
});
