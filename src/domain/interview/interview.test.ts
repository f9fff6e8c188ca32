import { closeInterview, getOutcome, refundsFreeInterview, type Interview } from './interview';
import type { Verdict } from './interview-answer';

const OPEN_INTERVIEW: Interview = {
  id: 'interview-1',
  testVersion: '2008',
  kind: 'full',
  startedAt: 1000,
  endedAt: null,
  status: 'inProgress',
  correctCount: 0,
  askedCount: 0,
  usesFreeInterview: true,
};

function listVerdicts(
  correctCount: number,
  wrongCount: number,
  wrongVerdict = 'missing',
): Verdict[] {
  return [...Array(correctCount).fill('correct'), ...Array(wrongCount).fill(wrongVerdict)];
}

describe('getOutcome', () => {
  it.each([
    ['full', '2008', 5, 4, null],
    ['full', '2008', 6, 0, 'passed'],
    ['full', '2008', 6, 4, 'passed'],
    ['full', '2008', 0, 5, 'failed'],
    ['full', '2008', 5, 5, 'failed'],
    ['full', '2025', 11, 8, null],
    ['full', '2025', 12, 0, 'passed'],
    ['full', '2025', 12, 8, 'passed'],
    ['full', '2025', 0, 9, 'failed'],
    ['full', '2025', 11, 9, 'failed'],
    ['quick', '2025', 2, 0, null],
    ['quick', '2025', 0, 2, null],
    ['quick', '2025', 2, 1, 'passed'],
    ['quick', '2025', 1, 2, 'failed'],
  ] as const)(
    'of a %s %s round with %i right and %i wrong is %s',
    (kind, testVersion, correctCount, wrongCount, expected) => {
      expect(getOutcome({ kind, testVersion }, listVerdicts(correctCount, wrongCount))).toBe(
        expected,
      );
    },
  );

  it.each(['partial', 'skipped'])('counts %s as wrong', (verdict) => {
    expect(getOutcome(OPEN_INTERVIEW, listVerdicts(0, 5, verdict))).toBe('failed');
  });
});

describe('closeInterview', () => {
  it.each([
    [6, 2, { status: 'passed', correctCount: 6, askedCount: 8 }],
    [1, 5, { status: 'failed', correctCount: 1, askedCount: 6 }],
    [5, 4, { status: 'abandoned', correctCount: 5, askedCount: 9 }],
    [0, 0, { status: 'abandoned', correctCount: 0, askedCount: 0 }],
  ])('closes %i right and %i wrong as %j', (correctCount, wrongCount, expected) => {
    const answers = listVerdicts(correctCount, wrongCount).map((verdict) => ({ verdict }));

    expect(closeInterview(OPEN_INTERVIEW, answers, 2000)).toMatchObject({
      ...expected,
      endedAt: 2000,
    });
  });
});

describe('refundsFreeInterview', () => {
  it.each([
    [0, true],
    [3, true],
    [4, false],
  ])('after %i answers is %s', (answerCount, expected) => {
    expect(refundsFreeInterview(OPEN_INTERVIEW, answerCount)).toBe(expected);
  });

  it('is false for a round that did not use the free interview', () => {
    expect(refundsFreeInterview({ ...OPEN_INTERVIEW, usesFreeInterview: false }, 0)).toBe(false);
  });
});
