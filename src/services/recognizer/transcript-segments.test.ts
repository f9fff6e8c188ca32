import fc from 'fast-check';

import {
  applyResult,
  EMPTY_SEGMENTS,
  joinSegments,
  type RecognitionResult,
} from './transcript-segments';

function createPartial(text: string, receivedAt = 0) {
  return { text, isFinal: false, receivedAt };
}

function createFinal(text: string) {
  return { text, isFinal: true, receivedAt: 0 };
}

function buildTranscript(results: RecognitionResult[], canRestartWithoutFinal = false) {
  return joinSegments(
    results.reduce(
      (segments, result) => applyResult(segments, result, canRestartWithoutFinal),
      EMPTY_SEGMENTS,
    ),
  );
}

it('replaces a partial with its revision', () => {
  expect(buildTranscript([createPartial('twenty seven'), createPartial('27')])).toBe('27');
});

it('replaces a partial with its final', () => {
  expect(buildTranscript([createPartial('for years'), createFinal('4 years')])).toBe('4 years');
});

it('ignores an empty partial', () => {
  expect(buildTranscript([createPartial('speech'), createPartial('')])).toBe('speech');
});

it('commits the partial at an empty final', () => {
  const results = [createPartial('speech'), createFinal(''), createPartial('religion')];

  expect(buildTranscript(results)).toBe('speech religion');
});

it('keeps one copy of a final that arrives twice', () => {
  const results = [createFinal('the Senate'), createFinal('The Senate')];

  expect(buildTranscript(results)).toBe('The Senate');
});

it('keeps one copy of a final that the next partial continues', () => {
  const results = [createFinal('the Senate'), createPartial('the Senate and House')];

  expect(buildTranscript(results)).toBe('the Senate and House');
});

it('keeps a final that is only a prefix of the next word', () => {
  expect(buildTranscript([createFinal('nine'), createFinal('nineteen')])).toBe('nine nineteen');
});

it('never changes the transcript at an empty result', () => {
  const resultArbitrary = fc.record({
    text: fc.constantFrom('', 'the', 'the Senate', 'House'),
    isFinal: fc.boolean(),
    receivedAt: fc.nat(5000),
  });

  fc.assert(
    fc.property(fc.array(resultArbitrary), resultArbitrary, (results, lastResult) => {
      const extendedResults = [...results, { ...lastResult, text: '' }];

      expect(buildTranscript(extendedResults, true)).toBe(buildTranscript(results, true));
    }),
    { seed: 1 },
  );
});

describe('with a recognizer that restarts without a final', () => {
  it('commits the partial when a shorter, unrelated one follows', () => {
    const results = [createPartial('freedom of speech'), createPartial('and religion')];

    expect(buildTranscript(results, true)).toBe('freedom of speech and religion');
  });

  it('commits the partial when a single word follows a pause', () => {
    const results = [
      createPartial('freedom of speech', 0),
      createPartial('freedom', 1000),
      createPartial('freedom of religion', 1400),
    ];

    expect(buildTranscript(results, true)).toBe('freedom of speech freedom of religion');
  });

  it('treats a shorter partial that shares a word as a revision', () => {
    const results = [createPartial('twenty seven amendments'), createPartial('27 amendments')];

    expect(buildTranscript(results, true)).toBe('27 amendments');
  });

  it('treats a single word without a pause as a revision', () => {
    const results = [createPartial('Wash', 0), createPartial('Washington', 999)];

    expect(buildTranscript(results, true)).toBe('Washington');
  });
});
