import { readFileSync } from 'node:fs';

import { listQuestions } from '@test/test-content';

import { isRepeatRequest } from './repeat-request';

const questions = ['2008', '2025'].flatMap((testVersion) =>
  listQuestions(testVersion, { state: 'DC', district: '0' }),
);

describe('isRepeatRequest', () => {
  it.each([
    'Please repeat',
    'PLEASE,  REPEAT.',
    'repeat please',
    'Repeat?',
    'um sorry repeat',
    'I’m sorry, say that again',
    'excuse me officer one more time',
    'can repeat',
    'could you repeat the question',
    'can you say that again',
    'could you say it one more time',
    'again, please',
    'what was the question',
    'what did you say',
    'I didn’t hear you',
    'sorry I dont understand',
    'pardon me',
    'the senate no wait please repeat',
  ])('accepts "%s"', (transcript) => {
    expect(isRepeatRequest(transcript)).toBe(true);
  });

  it.each([
    '',
    'republic',
    'repeal laws',
    'pardon',
    "I don't know",
    'sorry the Senate',
    'I repeat the Constitution',
    'so he cannot run again',
    'he can be elected one more time',
    'you can say what you want',
  ])('rejects "%s"', (transcript) => {
    expect(isRepeatRequest(transcript)).toBe(false);
  });

  it('rejects every official answer', () => {
    expect(questions.flatMap(({ answers }) => answers).filter(isRepeatRequest)).toEqual([]);
  });

  it('rejects an echo of any question', () => {
    expect(questions.map(({ text }) => text).filter(isRepeatRequest)).toEqual([]);
  });

  it('rejects every correct or partial answer of the grading corpus', () => {
    const transcripts = readFileSync('test/fixtures/grading/answers.jsonl', 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line))
      .filter(({ expectedVerdict }) => expectedVerdict !== 'missing')
      .map(({ transcript }) => transcript);

    expect(transcripts.filter(isRepeatRequest)).toEqual([]);
  });
});
