import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

import { attachCoaching } from './attach-coaching';
import { loadQuestions } from './load-questions';
import { SOURCE_DIRECTORY } from '../lib/content-paths';
import { InputError } from '../lib/run-script';

const officialQuestions = loadQuestions(SOURCE_DIRECTORY);

const CONSTITUTION_ENTRY = {
  questions: ['2025-002'],
  fact: 'Supreme means highest.',
  tip: 'It is the Constitution.',
};
const GOVERNOR_ENTRY = {
  questions: ['2025-061'],
  fact: 'A governor leads a state.',
  tip: 'My governor is {answer}.',
};

describe('attachCoaching', () => {
  let sourceDirectory: string;
  let filePath: string;

  beforeEach(() => {
    sourceDirectory = mkdtempSync(path.join(tmpdir(), 'coaching-'));
    filePath = path.join(sourceDirectory, 'coaching.yaml');
  });

  afterEach(() => {
    rmSync(sourceDirectory, { recursive: true });
  });

  function attachEntries(questionIds: string[], entries: unknown[]) {
    writeFileSync(filePath, stringify(entries));
    const questions = officialQuestions.filter(({ id }) => questionIds.includes(id));
    return attachCoaching(questions, sourceDirectory);
  }

  function createExpectedError(...messages: string[]) {
    return new InputError(messages.map((message) => `${filePath}: ${message}`).join('\n'));
  }

  it('attaches each entry to the question that it lists', () => {
    const questions = attachEntries(['2025-002', '2025-061'], [GOVERNOR_ENTRY, CONSTITUTION_ENTRY]);

    expect(questions.map(({ coaching }) => coaching)).toEqual([
      { fact: 'Supreme means highest.', tip: 'It is the Constitution.' },
      { fact: 'A governor leads a state.', tip: 'My governor is {answer}.' },
    ]);
  });

  it('shares one entry between the two tests', () => {
    const entry = { ...CONSTITUTION_ENTRY, questions: ['2008-001', '2025-002'] };

    const questions = attachEntries(['2008-001', '2025-002'], [entry]);

    expect(questions.map(({ coaching }) => coaching?.tip)).toEqual([
      'It is the Constitution.',
      'It is the Constitution.',
    ]);
  });

  it('rejects a question without coaching', () => {
    expect(() => attachEntries(['2025-002', '2025-061'], [CONSTITUTION_ENTRY])).toThrow(
      createExpectedError('question 2025-061: questions: no entry lists this id'),
    );
  });

  it('rejects an unknown id', () => {
    const entry = { ...CONSTITUTION_ENTRY, questions: ['2025-002', '2025-129'] };

    expect(() => attachEntries(['2025-002'], [entry])).toThrow(
      createExpectedError('question 2025-129: questions: no question has this id'),
    );
  });

  it('rejects a repeated id', () => {
    expect(() => attachEntries(['2025-002'], [CONSTITUTION_ENTRY, CONSTITUTION_ENTRY])).toThrow(
      createExpectedError('question 2025-002: questions: this id is listed more than once'),
    );
  });

  it.each([
    ['My governor is Jane Doe.', 'none'],
    ['My governor is {name}.', '{name}'],
    ['It is {answer} or {answer}.', '{answer}, {answer}'],
  ])('rejects the tip "%s" for a dynamic question', (tip, received) => {
    expect(() => attachEntries(['2025-061'], [{ ...GOVERNOR_ENTRY, tip }])).toThrow(
      createExpectedError(
        `question 2025-061: tip: placeholders: expected {answer}, received ${received}`,
      ),
    );
  });

  it('rejects a placeholder in the tip of a non-dynamic question', () => {
    const entry = { ...CONSTITUTION_ENTRY, tip: 'It is {answer}.' };

    expect(() => attachEntries(['2025-002'], [entry])).toThrow(
      createExpectedError('question 2025-002: tip: placeholders: expected none, received {answer}'),
    );
  });

  it('rejects a placeholder in a fact', () => {
    const entry = { ...GOVERNOR_ENTRY, fact: 'The leader is {answer}.' };

    expect(() => attachEntries(['2025-061'], [entry])).toThrow(
      createExpectedError(
        'question 2025-061: fact: placeholders: expected none, received {answer}',
      ),
    );
  });

  it('reports several errors, one a line', () => {
    const entry = { ...CONSTITUTION_ENTRY, questions: ['2025-2'] };

    expect(() => attachEntries(['2025-002'], [entry])).toThrow(
      createExpectedError(
        'question 2025-2: questions: no question has this id',
        'question 2025-002: questions: no entry lists this id',
      ),
    );
  });

  it('names the question and the field of an empty value', () => {
    expect(() => attachEntries(['2025-002'], [{ ...CONSTITUTION_ENTRY, fact: ' ' }])).toThrow(
      `${filePath}: question 2025-002: fact: `,
    );
  });

  it('names an entry without question ids by its position', () => {
    const entries = [CONSTITUTION_ENTRY, { ...GOVERNOR_ENTRY, questions: [] }];

    expect(() => attachEntries(['2025-002'], entries)).toThrow(`${filePath}: entry 2: questions: `);
  });

  it('rejects an unknown field', () => {
    expect(() => attachEntries(['2025-002'], [{ ...CONSTITUTION_ENTRY, hint: 'A law.' }])).toThrow(
      `${filePath}: question 2025-002: Unrecognized key: "hint"`,
    );
  });
});

describe('coaching.yaml', () => {
  const coachings = attachCoaching(officialQuestions, SOURCE_DIRECTORY).flatMap(
    ({ coaching }) => coaching ?? [],
  );
  const sentences = coachings.flatMap(({ fact, tip }) => [fact, tip]);

  it('covers all 228 questions', () => {
    expect(coachings).toHaveLength(228);
  });

  it('has no straight apostrophes or quotation marks', () => {
    expect(sentences.filter((sentence) => /['"]/.test(sentence))).toEqual([]);
  });

  it('ends every fact and tip with a period', () => {
    expect(sentences.filter((sentence) => !/\.”?$/.test(sentence))).toEqual([]);
  });
});
