import { createInterviewHistory } from './interview-history';

const passed = { kind: 'full', status: 'passed', askedCount: 12 };
const failed = { kind: 'full', status: 'failed', askedCount: 9 };
const abandoned = { kind: 'full', status: 'abandoned', askedCount: 2 };
const unanswered = { kind: 'full', status: 'abandoned', askedCount: 0 };
const quick = { kind: 'quick', status: 'passed', askedCount: 3 };

describe('createInterviewHistory', () => {
  const history = createInterviewHistory([passed, unanswered, quick, abandoned, failed]);

  it('lists every round that has an answer, in order', () => {
    expect(history.listed).toEqual([passed, quick, abandoned, failed]);
  });

  it('groups the finished rounds by kind', () => {
    expect(history.finished).toEqual({ full: [passed, failed], quick: [quick] });
  });

  it('does not count quick practice as a pass', () => {
    expect(history.passedCount).toBe(1);
  });
});
