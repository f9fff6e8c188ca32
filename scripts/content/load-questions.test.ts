import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadQuestions } from './load-questions';
import { SOURCE_DIRECTORY } from '../lib/content-paths';

let sourceDirectory: string;

function editSource(edit: (text: string) => string) {
  const filePath = path.join(sourceDirectory, 'questions/2025.yaml');
  writeFileSync(filePath, edit(readFileSync(filePath, 'utf8')));
}

beforeEach(() => {
  sourceDirectory = mkdtempSync(path.join(tmpdir(), 'questions-'));
  cpSync(path.join(SOURCE_DIRECTORY, 'questions'), path.join(sourceDirectory, 'questions'), {
    recursive: true,
  });
});

afterEach(() => rmSync(sourceDirectory, { recursive: true }));

describe('loadQuestions', () => {
  it('loads all 228 questions', () => {
    expect(loadQuestions(sourceDirectory)).toHaveLength(228);
  });

  it('fills in the id and the defaults', () => {
    expect(loadQuestions(sourceDirectory)[101]).toEqual({
      id: '2025-002',
      testVersion: '2025',
      number: 2,
      topic: 'Principles of American Government',
      text: 'What is the supreme law of the land?',
      answers: ['(U.S.) Constitution'],
      note: null,
      requiredCount: 1,
      dynamicKind: 'none',
      questionAudioUrl: null,
      answerAudioUrl: null,
      videoUrl: null,
    });
  });

  it('reads a file with a byte order mark and CRLF line endings', () => {
    editSource((text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`);

    expect(loadQuestions(sourceDirectory)).toEqual(loadQuestions(SOURCE_DIRECTORY));
  });

  it.each([
    [
      '- number: 2\n  requiredCount: 3\n',
      'question 2025-002: requiredCount: requiredCount (3) exceeds answers.length (1)',
    ],
    ['- number: 2\n  dynamicKind: mayor\n', 'question 2025-002: dynamicKind: Invalid option'],
    ['- number: 2\n  dynamicKind: governor\n', 'question 2025-002: answers: must be empty'],
    ['- number: 2\n  anwsers: []\n', 'question 2025-002: Unrecognized key: "anwsers"'],
    ['- number: 1\n', 'question 2025-002: number: expected 2, received 1'],
  ])('names the file, question and field for %j', (replacement, expectedMessage) => {
    editSource((text) => text.replace('- number: 2\n', replacement));

    expect(() => loadQuestions(sourceDirectory)).toThrow(`2025.yaml: ${expectedMessage}`);
  });

  it('rejects a bank that lacks its last question', () => {
    editSource((text) => text.slice(0, text.indexOf('- number: 128')));

    expect(() => loadQuestions(sourceDirectory)).toThrow(
      '2025.yaml: expected 128 questions, received 127',
    );
  });

  it('names an empty file', () => {
    editSource(() => '');

    expect(() => loadQuestions(sourceDirectory)).toThrow('2025.yaml: has no entries');
  });

  it('names the line of a syntax error', () => {
    editSource((text) => text.replace('- number: 1\n', '- number: 1: 2\n'));

    expect(() => loadQuestions(sourceDirectory)).toThrow(/2025\.yaml: .* at line 4/);
  });
});
