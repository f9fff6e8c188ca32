import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import seedrandom from 'seedrandom';

import type { ResolvedQuestion } from '@/domain/questions/resolved-question';
import type { TestVersion } from '@/domain/questions/test-version';
import { listQuestions } from '@test/test-content';

import type { InterviewKind } from './interview';
import type { Verdict } from './interview-answer';
import { reduceRound, type RoundEvent } from './round-reducer';
import { isScoredTurn, type RoundState } from './round-state';
import { createRound } from './round-turns';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };
const MAX_TURN_COUNT = 20;

const verdictArbitrary = fc.oneof(
  fc.constant<Verdict>('correct'),
  fc.constantFrom<Verdict>('correct', 'partial', 'missing', 'skipped'),
);

/** The bank with no location, with one, and with no current officeholders. */
function listBanks(testVersion: TestVersion): ResolvedQuestion[][] {
  const questions = listQuestions(testVersion);
  const withoutOfficeholders = questions.map((question): ResolvedQuestion =>
    question.dynamicKind === 'none' ? question : { ...question, answerStatus: 'unknown' },
  );
  // A shorter bank makes most rounds draw several dynamic questions.
  return [
    questions,
    listQuestions(testVersion, { state: 'VT', district: '0' }),
    withoutOfficeholders,
  ].map((bank) => bank.filter(({ number, dynamicKind }) => number <= 22 || dynamicKind !== 'none'));
}

/** Any events at all, mixed with enough complete turns to end every round. */
function createEventsArbitrary(bankArbitrary: fc.Arbitrary<ResolvedQuestion[]>) {
  const anyEvent = fc.record({
    type: fc.constantFrom<RoundEvent['type']>(
      'lookupClosed',
      'resumed',
      'playbackEnded',
      'videoFailed',
      'replayRequested',
      'hintRequested',
      'answerRequested',
      'typingRequested',
      'speechRequested',
      'noSpeechHeard',
      'recognizerFailed',
      'speechEnded',
      'transcriptFinalized',
      'answerSubmitted',
      'answerGraded',
      'paused',
    ),
    questions: bankArbitrary,
    reason: fc.constantFrom('userChoice', 'permissionDenied'),
    hasHeardWords: fc.boolean(),
    transcript: fc.constantFrom('', 'please repeat', 'the Constitution'),
    verdict: verdictArbitrary,
  });
  const turnEvents = fc
    .tuple(fc.array(anyEvent), bankArbitrary, verdictArbitrary)
    .map(([events, questions, verdict]): RoundEvent[] => [
      ...events,
      { type: 'resumed', questions },
      { type: 'lookupClosed', questions },
      { type: 'transcriptFinalized', transcript: 'an answer' },
      { type: 'answerSubmitted', transcript: 'an answer' },
      { type: 'answerGraded', verdict, questions },
      { type: 'playbackEnded' },
    ]);
  return fc
    .array(turnEvents, { minLength: MAX_TURN_COUNT, maxLength: MAX_TURN_COUNT })
    .map((turns) => turns.flat());
}

/** Generates every state that one round passes through. */
function createStatesArbitrary(kind: InterviewKind, testVersion: TestVersion) {
  const bankArbitrary = fc.constantFrom(...listBanks(testVersion));
  return fc
    .tuple(fc.integer(), bankArbitrary, createEventsArbitrary(bankArbitrary))
    .map(([seed, bank, events]) => {
      const options = { kind, testVersion, spokenMode: 'video', typingReason: null } as const;
      const states = [createRound(options, bank, seedrandom(String(seed)))];
      for (const event of events) {
        states.push(reduceRound(states.at(-1), event));
      }
      return states;
    });
}

/** One state for each time that grading starts. */
function listGradingStates(states: RoundState[]) {
  return states.filter(
    ({ phase, phaseId }, index) =>
      phase.name === 'grading' && phaseId !== states[index - 1].phaseId,
  );
}

function countCorrect({ verdicts }: RoundState) {
  return verdicts.filter((verdict) => verdict === 'correct').length;
}

describe.each([
  ['full', '2008', (correct: number, wrong: number) => correct === 6 || wrong === 5],
  ['full', '2025', (correct: number, wrong: number) => correct === 12 || wrong === 9],
  ['quick', '2025', (correct: number, wrong: number) => correct + wrong === 3],
] as const)('a %s round on the %s test, under any events', (kind, testVersion, isAtThreshold) => {
  function checkRounds(checkStates: (states: RoundState[]) => void) {
    fc.assert(fc.property(createStatesArbitrary(kind, testVersion), checkStates), PROPERTY_OPTIONS);
  }

  it('can always be finished', () => {
    checkRounds((states) => {
      expect(states.at(-1).phase.name).toBe('finished');
    });
  });

  it('is finished exactly when it reaches a threshold', () => {
    checkRounds((states) => {
      const expectedFlags = states.map((state) =>
        isAtThreshold(countCorrect(state), state.verdicts.length - countCorrect(state)),
      );

      expect(states.map(({ phase }) => phase.name === 'finished')).toEqual(expectedFlags);
    });
  });

  it('never scores a question twice', () => {
    checkRounds((states) => {
      const questionIds = listGradingStates(states)
        .filter(isScoredTurn)
        .map(({ turn }) => turn.question.id);

      expect(questionIds).toEqual(uniq(questionIds));
    });
  });

  it('never grades a question whose answer is not known', () => {
    checkRounds((states) => {
      const statuses = listGradingStates(states).map(({ turn }) => turn.question.answerStatus);

      expect(uniq(statuses)).toEqual(['known']);
    });
  });

  it('grades each turn once', () => {
    checkRounds((states) => {
      const turnIndexes = listGradingStates(states).map(({ turnIndex }) => turnIndex);

      expect(turnIndexes).toEqual([...turnIndexes.keys()]);
    });
  });

  it('records one verdict for each turn without help', () => {
    checkRounds((states) => {
      const scoredTurnCount = listGradingStates(states).filter(isScoredTurn).length;

      expect(states.at(-1).verdicts).toHaveLength(scoredTurnCount);
    });
  });
});
