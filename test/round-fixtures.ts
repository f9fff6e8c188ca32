import type { Verdict } from '@/domain/interview/interview-answer';
import { reduceRound, type RoundEvent } from '@/domain/interview/round-reducer';
import type { RoundOptions, RoundState } from '@/domain/interview/round-state';
import { createRound } from '@/domain/interview/round-turns';
import type { Residence } from '@/domain/officeholders/location';
import { createFakeRandom } from '@dev/fakes/fake-random';

import { listQuestions } from './test-content';

interface TestRoundOptions extends Partial<RoundOptions> {
  /** Drawn first; the other questions follow in official order. */
  questionNumbers?: number[];
  residence?: Residence;
}

/** By default, a spoken full interview on the 2025 test, with video and no saved location. */
export function createTestRound({
  questionNumbers = [],
  residence,
  testVersion = '2025',
  ...options
}: TestRoundOptions = {}) {
  const { random, drawQuestions } = createFakeRandom(() => 0);
  drawQuestions(questionNumbers, testVersion);
  return createRound(
    { kind: 'full', testVersion, spokenMode: 'video', typingReason: null, ...options },
    listQuestions(testVersion, residence),
    random,
  );
}

export function applyEvents(round: RoundState, ...events: RoundEvent[]) {
  return events.reduce(reduceRound, round);
}

/** Completes one turn for each of `verdicts`. No question's answer changes. */
export function completeTurns(round: RoundState, verdicts: Verdict[]) {
  const events = verdicts.flatMap((verdict): RoundEvent[] => [
    { type: 'answerSubmitted', transcript: 'an answer' },
    { type: 'answerGraded', verdict, questions: [] },
  ]);
  return applyEvents(round, ...events);
}
