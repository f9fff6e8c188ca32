import type { Question } from '@/domain/questions/question';
import { setUpContentDirectory, VETO_QUESTION } from '@test/media-fixture';

import { findRecordings } from './recordings';

const { directory, writeContentFile } = setUpContentDirectory();
const DYNAMIC_QUESTION: Question = { ...VETO_QUESTION, id: '2025-038', dynamicKind: 'president' };

function findClipNames(fileNames: string[]) {
  fileNames.forEach((fileName) => writeContentFile(`recordings/${fileName}`, 'audio'));
  return [...findRecordings(directory, [VETO_QUESTION, DYNAMIC_QUESTION]).keys()];
}

describe('findRecordings', () => {
  it.each(['2025-044-answer.wav', '2025-044-Answer.M4A'])('accepts %s', (fileName) => {
    expect(findClipNames([fileName])).toEqual(['2025-044-answer']);
  });

  it('ignores hidden files', () => {
    expect(findClipNames(['.DS_Store'])).toEqual([]);
  });

  it.each([
    ['veto.wav', 'veto.wav: expected a name such as 2025-001-question.wav'],
    ['2025-999-answer.wav', '2025-999-answer.wav: question 2025-999 does not exist'],
    ['2025-038-answer.wav', 'question 2025-038 is dynamic and has no answer audio'],
  ])('rejects %s', (fileName, expectedMessage) => {
    expect(() => findClipNames([fileName])).toThrow(expectedMessage);
  });

  it('rejects two recordings of one clip', () => {
    expect(() => findClipNames(['2025-044-answer.mp3', '2025-044-answer.wav'])).toThrow(
      '2025-044-answer.wav: duplicates',
    );
  });
});
