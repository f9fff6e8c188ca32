import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import { attachRubrics } from './attach-rubrics';
import { loadQuestions } from './load-questions';
import { SOURCE_DIRECTORY } from '../lib/content-paths';

const questions = loadQuestions(SOURCE_DIRECTORY).filter(({ id }) =>
  ['2008-001', '2025-002'].includes(id),
);

const ENTRY = { questions: ['2025-002'], answers: { Constitution: 'constitution' } };

describe('attachRubrics', () => {
  let sourceDirectory: string;

  beforeEach(() => {
    sourceDirectory = mkdtempSync(path.join(tmpdir(), 'rubrics-'));
  });

  afterEach(() => {
    rmSync(sourceDirectory, { recursive: true });
  });

  function buildRubrics(entries: unknown[], synonyms = {}, wrongAnswerSets = {}) {
    const directory = path.join(sourceDirectory, 'rubrics');
    mkdirSync(path.join(directory, 'questions'), { recursive: true });
    writeFileSync(path.join(directory, 'questions', 'law.yaml'), stringify(entries));
    writeFileSync(path.join(directory, 'synonyms.yaml'), stringify(synonyms));
    writeFileSync(path.join(directory, 'wrong-answer-sets.yaml'), stringify(wrongAnswerSets));
    return attachRubrics(questions, sourceDirectory).map(({ rubric }) => rubric);
  }

  it('gives a shared entry the official wording of each test', () => {
    const rubrics = buildRubrics([{ ...ENTRY, questions: ['2008-001', '2025-002'] }]);

    expect(rubrics.map((rubric) => rubric?.answers[0].text)).toEqual([
      'the Constitution',
      '(U.S.) Constitution',
    ]);
  });

  it('leaves a question without an entry unchanged', () => {
    expect(buildRubrics([ENTRY])[0]).toBeUndefined();
  });

  it('expands alternatives and normalizes phrases', () => {
    const [, rubric] = buildRubrics([
      { ...ENTRY, answers: { Constitution: 'Wrote/made the laws > 27' } },
    ]);

    expect(rubric?.answers[0].patterns).toEqual(['write law,make law>twenty-seven']);
  });

  it('publishes only the synonym groups that the entry names', () => {
    const entry = { ...ENTRY, answers: { Constitution: '$charter' } };

    const [, rubric] = buildRubrics([entry], {
      charter: 'charter, top $law',
      law: 'law, rule',
      war: 'war',
    });

    expect(rubric?.synonyms).toEqual({ $charter: 'charter,top law,top rule' });
  });

  it('adds the facts of a wrong answer set', () => {
    const entry = { ...ENTRY, wrongAnswerSets: ['symbols'] };

    const [, rubric] = buildRubrics([entry], {}, { symbols: { flag: 'The flag is a symbol.' } });

    expect(rubric?.wrongAnswers).toEqual([
      { pattern: 'flag', explanation: 'The flag is a symbol.' },
    ]);
  });

  it.each([
    [{ answers: {} }, 'answers: no key matches "(U.S.) Constitution" of question 2025-002'],
    [
      { answers: { ...ENTRY.answers, Flag: 'flag' } },
      'answers: key "Flag" matches no official answer',
    ],
    [{ answers: { Constitution: null } }, 'answers.Constitution: expected a pattern'],
    [{ wrongAnswerSets: ['wars'] }, 'wrongAnswerSets: unknown set wars'],
    [{ neutral: '$wars' }, 'unknown synonym group $wars'],
    [{ neutral: 'law, the' }, 'phrase "the" has 0 words after normalization, expected 1 to 5'],
    [{ neutral: '$number years' }, '$number cannot be part of a phrase'],
    [{ wrong: 'flag' }, 'Unrecognized key: "wrong"'],
  ])('names the file and the entry for %j', (fields, message) => {
    expect(() => buildRubrics([{ ...ENTRY, ...fields }])).toThrow(
      `law.yaml: rubric for 2025-002: ${message}`,
    );
  });

  it('rejects an unknown question', () => {
    expect(() => buildRubrics([{ ...ENTRY, questions: ['2025-200'] }])).toThrow(
      'questions: unknown question 2025-200',
    );
  });

  it('rejects a question with two entries', () => {
    expect(() => buildRubrics([ENTRY, ENTRY])).toThrow('questions: 2025-002 is also in');
  });

  it('rejects a synonym group that includes itself', () => {
    expect(() => buildRubrics([{ ...ENTRY, neutral: '$law' }], { law: 'top $law' })).toThrow(
      'synonym group $law includes itself',
    );
  });
});
