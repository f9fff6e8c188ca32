import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Question } from '@/domain/questions/question';

import { createQuestion } from './deck-fixtures';

export const VETO_QUESTION: Question = createQuestion(44, {
  text: 'Who vetoes bills?',
  answers: ['The President (of the United States)'],
});

/** Gives each test of a file a content directory that holds only an empty pronunciations.yaml. */
export function setUpContentDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'media-test-'));

  function writeContentFile(relativePath: string, content: string) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }

  beforeEach(() => writeContentFile('pronunciations.yaml', ''));
  afterEach(() => rmSync(directory, { recursive: true }));
  return { directory, writeContentFile };
}
