import { range } from 'es-toolkit';

import { TEST_RULES, type TestVersion } from '@/domain/questions/test-version';

export interface FakeRandom {
  random: () => number;
  /** Makes the next round draw `questionNumbers` first, then the others in official order. */
  drawQuestions: (questionNumbers: number[], testVersion?: TestVersion) => void;
}

/** A round sorts the bank by one random number per question, so these numbers decide its order. */
export function createFakeRandom(fallbackRandom: () => number): FakeRandom {
  let queuedValues: number[] = [];

  return {
    random: () => queuedValues.shift() ?? fallbackRandom(),
    drawQuestions(questionNumbers, testVersion = '2025') {
      const allNumbers = range(1, TEST_RULES[testVersion].bankQuestionCount + 1);
      const order = [...questionNumbers, ...allNumbers];
      queuedValues = allNumbers.map((number) => order.indexOf(number) / order.length);
    },
  };
}
