import { applyEvents, completeTurns, createTestRound } from '@test/round-fixtures';

import { reduceRound, type RoundEvent } from './round-reducer';
import { allowsHelp, isListening } from './round-state';

// Question 22: "How long is a term for a U.S. senator?"
const asking = createTestRound({ questionNumbers: [22] });
const listening = reduceRound(asking, { type: 'playbackEnded' });
const finalizing = reduceRound(listening, { type: 'speechEnded' });
const grading = reduceRound(finalizing, { type: 'transcriptFinalized', transcript: ' six ' });

describe('a spoken answer', () => {
  it('listens only after the officer has spoken', () => {
    expect([asking, listening, finalizing].map(isListening)).toEqual([false, true, false]);
  });

  it('grades the trimmed final transcript', () => {
    expect(grading.phase).toEqual({ name: 'grading', transcript: 'six' });
  });

  it.each([
    ['', 'noSpeech'],
    ['can you repeat that', 'asking'],
  ])('does not grade the final transcript "%s"', (transcript, expectedPhase) => {
    const round = reduceRound(finalizing, { type: 'transcriptFinalized', transcript });

    expect(round.phase.name).toBe(expectedPhase);
  });

  it('ignores Done after the silence timer', () => {
    expect(reduceRound(finalizing, { type: 'speechEnded' })).toBe(finalizing);
  });

  it.each<RoundEvent>([
    { type: 'speechEnded' },
    { type: 'noSpeechHeard' },
    { type: 'recognizerFailed', hasHeardWords: true },
    { type: 'transcriptFinalized', transcript: 'six years' },
    { type: 'answerGraded', verdict: 'missing', questions: [] },
  ])('ignores a late $type on the next question', (event) => {
    const nextTurn = completeTurns(listening, ['correct']);

    expect(reduceRound(nextTurn, event)).toBe(nextTurn);
  });

  it('restarts playback when Replay follows Replay', () => {
    expect(reduceRound(asking, { type: 'replayRequested' }).phaseId).toBe(asking.phaseId + 1);
  });
});

describe('the no-speech timeout', () => {
  const timedOut = reduceRound(listening, { type: 'noSpeechHeard' });

  it('accepts a correct answer that arrives only with the final transcript', () => {
    const round = reduceRound(timedOut, { type: 'transcriptFinalized', transcript: '6' });

    expect(round.phase).toEqual({ name: 'grading', transcript: '6' });
  });

  it.each(['', 'um let me think', 'they stay for'])('does not grade "%s"', (transcript) => {
    const round = reduceRound(timedOut, { type: 'transcriptFinalized', transcript });

    expect(round).toMatchObject({ phase: { name: 'noSpeech' }, verdicts: [] });
  });
});

describe('typing', () => {
  const typeInstead: RoundEvent = { type: 'typingRequested', reason: 'userChoice' };

  it('lets the officer finish the question', () => {
    expect(reduceRound(asking, typeInstead).phaseId).toBe(asking.phaseId);
  });

  it('discards a misheard answer that the silence timer has just ended', () => {
    const round = applyEvents(finalizing, typeInstead, {
      type: 'transcriptFinalized',
      transcript: 'sick ears',
    });

    expect(round).toMatchObject({ phase: { name: 'answering' }, typingReason: 'userChoice' });
  });

  it('starts with the next question when it is chosen during grading', () => {
    const round = applyEvents(grading, typeInstead, {
      type: 'answerGraded',
      verdict: 'correct',
      questions: [],
    });

    expect(round).toMatchObject({ verdicts: ['correct'], typingReason: 'userChoice' });
  });

  it('treats a typed "please repeat" as Replay', () => {
    const round = reduceRound(listening, { type: 'answerSubmitted', transcript: 'Please repeat' });

    expect(round.phase.name).toBe('asking');
  });
});

describe('a recognizer error', () => {
  const failure: RoundEvent = { type: 'recognizerFailed', hasHeardWords: false };

  it('listens again when no word was heard', () => {
    expect(reduceRound(listening, failure)).toMatchObject({
      phase: { name: 'answering' },
      phaseId: listening.phaseId + 1,
      typingReason: null,
    });
  });

  it('asks the question again when words were lost', () => {
    expect(reduceRound(listening, { ...failure, hasHeardWords: true }).phase.name).toBe('asking');
  });

  it('falls back to typing the second time', () => {
    expect(applyEvents(listening, failure, failure).typingReason).toBe('recognizerError');
  });

  it('gives the next question speech and a retry again', () => {
    const nextTurn = completeTurns(applyEvents(listening, failure, failure), ['correct']);

    expect(isListening(applyEvents(nextTurn, { type: 'playbackEnded' }, failure))).toBe(true);
  });
});

describe('a pause', () => {
  it('asks the same question again on Resume', () => {
    const round = applyEvents(listening, { type: 'paused' }, { type: 'resumed', questions: [] });

    expect([round.phase.name, round.turn.question.number]).toEqual(['asking', 22]);
  });

  it('does not discard a submitted answer', () => {
    expect(reduceRound(grading, { type: 'paused' })).toBe(grading);
  });

  it('outlasts the return of speech', () => {
    const round = applyEvents(listening, { type: 'paused' }, { type: 'speechRequested' });

    expect(round.phase.name).toBe('paused');
  });
});

describe('help', () => {
  const quickRound = createTestRound({ kind: 'quick' });
  const hinted = reduceRound(quickRound, { type: 'hintRequested' });

  it.each(['hintRequested', 'answerRequested'] as const)(
    'ignores %s in a full interview',
    (type) => {
      expect(reduceRound(listening, { type })).toBe(listening);
    },
  );

  it('does not score the helped answer', () => {
    expect(completeTurns(hinted, ['correct']).verdicts).toEqual([]);
  });

  it('asks the question again after the others, without help', () => {
    const round = completeTurns(hinted, ['correct', 'correct', 'correct']);

    expect([round.turn.question.number, allowsHelp(round)]).toEqual([1, false]);
  });

  it('ends after one recall, even a wrong one', () => {
    expect(completeTurns(hinted, ['correct', 'correct', 'correct', 'missing'])).toMatchObject({
      phase: { name: 'finished' },
      verdicts: ['correct', 'correct', 'missing'],
    });
  });

  it('stays on screen after a pause', () => {
    const round = applyEvents(hinted, { type: 'paused' }, { type: 'resumed', questions: [] });

    expect(round.helpLevel).toBe('hint');
  });
});
