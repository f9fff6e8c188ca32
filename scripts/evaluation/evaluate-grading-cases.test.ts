import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { QUESTIONS } from '@test/fixtures/grading/questions';

import { evaluateGradingCases, readGradingCases } from './evaluate-grading-cases';

const LINE = { testVersion: '2025', number: 22, transcript: 'six', expectedVerdict: 'correct' };

describe.each([
  ['answers.jsonl', 0.5],
  ['answers-2.jsonl', 0.5],
  ['answers-3.jsonl', 1],
  ['hard.jsonl', 1],
])('the grader on %s', (fileName, maxRejectedPercent) => {
  const cases = readGradingCases(path.join('test/fixtures/grading', fileName), QUESTIONS);
  const { metrics } = evaluateGradingCases(cases);

  it('accepts at most 0.5% of the wrong answers', () => {
    expect(metrics.falseAcceptRate).toBeLessThanOrEqual(0.005);
  });

  it(`rejects at most ${maxRejectedPercent}% of the right answers`, () => {
    expect(metrics.falseRejectRate).toBeLessThanOrEqual(maxRejectedPercent / 100);
  });
});

describe('a file of grading cases', () => {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'grading-'));
  });

  afterEach(() => {
    rmSync(directory, { recursive: true });
  });

  function readLines(...lines: unknown[]) {
    const filePath = path.join(directory, 'cases.jsonl');
    writeFileSync(filePath, lines.map((line) => JSON.stringify(line)).join('\n'));
    return readGradingCases(filePath, QUESTIONS);
  }

  it('has each rate computed over its own cases', () => {
    const cases = readLines(
      LINE,
      LINE,
      LINE,
      { ...LINE, transcript: 'four' },
      { ...LINE, expectedVerdict: 'missing' },
    );

    expect(evaluateGradingCases(cases).metrics).toMatchObject({
      caseCount: 5,
      errorRate: 0.4,
      falseAcceptRate: 1,
      falseRejectRate: 0.25,
    });
  });

  it('has no error where partial and missing differ', () => {
    const cases = readLines({ ...LINE, transcript: 'four', expectedVerdict: 'partial' });

    expect(evaluateGradingCases(cases).errors).toEqual([]);
  });

  it('has a false accept rate of 0 without wrong answers', () => {
    expect(evaluateGradingCases(readLines(LINE)).metrics.falseAcceptRate).toBe(0);
  });

  it.each([
    [{ number: 200 }, 'line 2: number (200): unknown question 2025-200'],
    [{ number: 38 }, 'line 2: number (38): question 2025-038 has no fixed answer'],
    [{ expectedVerdict: 'wrong' }, 'line 2: expectedVerdict'],
  ])('is rejected for %j', (fields, message) => {
    expect(() => readLines(LINE, { ...LINE, ...fields })).toThrow(message);
  });

  it('is rejected when empty', () => {
    expect(() => readLines()).toThrow('expected at least one case');
  });
});
