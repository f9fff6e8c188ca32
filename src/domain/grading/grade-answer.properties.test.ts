import fc from 'fast-check';

import { getEasiestAnswers } from '@/domain/questions/answer-text';
import { FIXED_QUESTIONS, getQuestion } from '@test/fixtures/grading/questions';

import { gradeAnswer } from './grade-answer';
import { hasAnswerStarted } from './has-answer-started';

const PARAMETERS = { seed: 1776, numRuns: 300 };
const GRAMMAR_WORDS = [
  'not',
  'no',
  'no wait',
  'or',
  'and',
  ',',
  'um',
  '7/4',
  'constructor',
  "don't",
];

const idArbitrary = fc.constantFrom(...FIXED_QUESTIONS.map(({ id }) => id));

/** Arbitrary text, mixed with enough words of the answers to reach every grading rule. */
const caseArbitrary = idArbitrary.chain((id) => {
  const answerWords = getQuestion(id).answers.join(' ').split(' ');
  const wordArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom(...answerWords), weight: 5 },
    fc.constantFrom(...GRAMMAR_WORDS),
    fc.string({ unit: 'binary' }),
    fc.bigInt().map(String),
  );
  const transcript = fc.array(wordArbitrary).map((words) => words.join(' '));
  return fc.record({ id: fc.constant(id), transcript });
});

describe('gradeAnswer on arbitrary text', () => {
  it('returns ordered, separate spans inside the transcript', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ id, transcript }) => {
        const { matchedSpans } = gradeAnswer(getQuestion(id), transcript);
        const offsets = [
          0,
          ...matchedSpans.flatMap(({ start, end }) => [start, end]),
          transcript.length,
        ];

        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
      }),
      PARAMETERS,
    );
  });

  it('lists missing answers exactly when the verdict is not correct', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ id, transcript }) => {
        const { verdict, missingAnswers } = gradeAnswer(getQuestion(id), transcript);

        expect(missingAnswers.length === 0).toBe(verdict === 'correct');
      }),
      PARAMETERS,
    );
  });

  it('accepts no transcript whose answer has not started', () => {
    fc.assert(
      fc.property(caseArbitrary, ({ id, transcript }) => {
        fc.pre(gradeAnswer(getQuestion(id), transcript).verdict === 'correct');

        expect(hasAnswerStarted(getQuestion(id), transcript)).toBe(true);
      }),
      PARAMETERS,
    );
  });

  it('accepts an official answer in upper case with any spacing and fillers', () => {
    const separatorArbitrary = fc.constantFrom('  ', '\t', '\u00a0', ' um ', ' uh ');

    fc.assert(
      fc.property(idArbitrary, separatorArbitrary, (id, separator) => {
        const question = getQuestion(id);
        const transcript = ` ${getEasiestAnswers(question).join(', ')} `.replaceAll(' ', separator);

        expect(gradeAnswer(question, transcript.toUpperCase()).verdict).toBe('correct');
      }),
      PARAMETERS,
    );
  });
});
