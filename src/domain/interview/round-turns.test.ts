import { uniq } from 'es-toolkit';
import seedrandom from 'seedrandom';

import { applyEvents, completeTurns, createTestRound } from '@test/round-fixtures';
import { listQuestions } from '@test/test-content';

import { reduceRound } from './round-reducer';
import { createRound } from './round-turns';

const SENATOR = 23;
const REPRESENTATIVE = 29;
const PRESIDENT = 38;
const GOVERNOR = 61;

const questions = listQuestions();

function changePresident(changes: object) {
  return questions.map((question) =>
    question.number === PRESIDENT ? { ...question, ...changes } : question,
  );
}

describe('createRound', () => {
  const options = {
    kind: 'quick',
    testVersion: '2025',
    spokenMode: 'audio',
    typingReason: null,
  } as const;

  it('can start with any of the 120 non-dynamic questions', () => {
    const random = seedrandom('draws');

    const firstQuestions = Array.from(
      { length: 1500 },
      () => createRound(options, questions, random).turn.question,
    );

    expect(uniq(firstQuestions).filter(({ dynamicKind }) => dynamicKind === 'none')).toHaveLength(
      120,
    );
  });

  it('rejects an empty bank', () => {
    expect(() => createRound(options, [], () => 0)).toThrow(
      'questions is empty for testVersion 2025',
    );
  });
});

describe('a local question without a location', () => {
  const offer = createTestRound({ questionNumbers: [REPRESENTATIVE, GOVERNOR, SENATOR] });

  it('offers the lookup', () => {
    expect(offer.phase.name).toBe('offeringLookup');
  });

  it('is swapped on Skip, with the counts unchanged', () => {
    const round = reduceRound(offer, { type: 'lookupClosed', questions });

    expect(round).toMatchObject({ turn: { question: { number: 18 } }, turnIndex: 0, verdicts: [] });
    expect(round.upcomingTurns).toHaveLength(19);
  });

  it('is swapped silently after the first offer', () => {
    const skipped = reduceRound(offer, { type: 'lookupClosed', questions });

    const round = completeTurns(skipped, ['correct']);

    expect([round.phase.name, round.turn.question.number]).toEqual(['asking', 19]);
  });

  it('is asked with its answer once a location is saved', () => {
    const round = reduceRound(offer, {
      type: 'lookupClosed',
      questions: listQuestions('2025', { state: 'VT', district: '0' }),
    });

    expect(round.turn.question).toMatchObject({ number: REPRESENTATIVE, answerStatus: 'known' });
  });

  it('keeps the state questions when only the state is saved', () => {
    const swapped = reduceRound(offer, {
      type: 'lookupClosed',
      questions: listQuestions('2025', { state: 'CA', district: null }),
    });

    const nextTurn = completeTurns(swapped, ['correct']);

    expect([swapped.turn.question.number, nextTurn.turn.question.number]).toEqual([18, GOVERNOR]);
  });
});

describe('an officeholder who changes during the round', () => {
  const grading = applyEvents(createTestRound({ questionNumbers: [1, PRESIDENT] }), {
    type: 'answerSubmitted',
    transcript: 'a republic',
  });

  it('is asked with the new name', () => {
    const round = reduceRound(grading, {
      type: 'answerGraded',
      verdict: 'correct',
      questions: changePresident({ answers: ['Jane Doe'] }),
    });

    expect(round.turn.question.answers).toEqual(['Jane Doe']);
  });

  it('is swapped, with no lookup offer, when the successor is unknown', () => {
    const round = reduceRound(grading, {
      type: 'answerGraded',
      verdict: 'correct',
      questions: changePresident({ answers: [], answerStatus: 'unknown' }),
    });

    expect([round.phase.name, round.turn.question.number]).toEqual(['asking', 20]);
  });
});
