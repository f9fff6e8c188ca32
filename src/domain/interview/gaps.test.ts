import { createCardState } from '@/domain/scheduling/card-state';
import { createDeck } from '@/domain/scheduling/deck';
import { listQuestions, TEST_NOW } from '@test/test-content';

import { indexAnswers, listGaps, reindexAnswer, type GapIndex } from './gaps';
import { createInterviewAnswer, type Verdict } from './interview-answer';

/** Each argument holds one round's verdicts by question id. The rounds are `round-0`, `round-1` and so on. */
function indexRounds(...rounds: Record<string, Verdict>[]) {
  return rounds.reduce((gapIndex: GapIndex, verdicts, index) => {
    const interview = { id: `round-${index}`, startedAt: TEST_NOW + index };
    const answers = Object.entries(verdicts).map(([questionId, verdict]) =>
      createInterviewAnswer(interview.id, { questionId, verdict }),
    );
    return indexAnswers(gapIndex, interview, answers);
  }, {});
}

function listMissCounts(gapIndex: GapIndex, cards = {}) {
  const gaps = listGaps(gapIndex, createDeck(listQuestions(), cards, null));
  return gaps.map(({ question, missCount }) => [question.id, missCount]);
}

describe('listGaps', () => {
  it.each(['partial', 'missing', 'skipped'] as const)('lists a %s answer', (verdict) => {
    const gapIndex = indexRounds({ '2025-001': 'correct', '2025-002': verdict });

    expect(listMissCounts(gapIndex)).toEqual([['2025-002', 1]]);
  });

  it('lists the most often missed question first', () => {
    const gapIndex = indexRounds(
      { '2025-001': 'missing', '2025-002': 'missing' },
      { '2025-002': 'partial' },
    );

    expect(listMissCounts(gapIndex)).toEqual([
      ['2025-002', 2],
      ['2025-001', 1],
    ]);
  });

  it('omits the questions of the other test', () => {
    expect(listMissCounts(indexRounds({ '2008-001': 'missing' }))).toEqual([]);
  });

  it('clears a gap that a later round answers correctly', () => {
    const gapIndex = indexRounds({ '2025-001': 'missing' }, { '2025-001': 'correct' });

    expect(listMissCounts(gapIndex)).toEqual([]);
  });

  it('keeps the earlier misses of a gap that opens again', () => {
    const gapIndex = indexRounds(
      { '2025-001': 'missing' },
      { '2025-001': 'correct' },
      { '2025-001': 'missing' },
    );

    expect(listMissCounts(gapIndex)).toEqual([['2025-001', 2]]);
  });

  it.each([
    ['keeps', '2027-01-09T23:59', 1],
    ['clears', '2027-01-10T00:00', 0],
  ])(
    '%s a gap from January 9 whose card is recalled at %s',
    (_effect, localTime, expectedCount) => {
      const card = { ...createCardState('2025-001', 0), lastRecalledAt: Date.parse(localTime) };

      const gaps = listMissCounts(indexRounds({ '2025-001': 'missing' }), { '2025-001': card });

      expect(gaps).toHaveLength(expectedCount);
    },
  );
});

describe('reindexAnswer', () => {
  const gapIndex = indexRounds({ '2025-001': 'missing' }, { '2025-001': 'missing' });

  function changeStatus(interviewId: string, gapStatus: string) {
    return reindexAnswer(gapIndex, { questionId: '2025-001', interviewId, gapStatus });
  }

  it('keeps a gap that was added to Study', () => {
    expect(listMissCounts(changeStatus('round-1', 'added'))).toEqual([['2025-001', 2]]);
  });

  it('clears a gap whose latest answer is disputed', () => {
    expect(listMissCounts(changeStatus('round-1', 'disputed'))).toEqual([]);
  });

  it('only lowers the count when an earlier answer is disputed', () => {
    expect(listMissCounts(changeStatus('round-0', 'disputed'))).toEqual([['2025-001', 1]]);
  });
});
