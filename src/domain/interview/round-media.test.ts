import { completeTurns, createTestRound } from '@test/round-fixtures';
import { getQuestion } from '@test/test-content';

import { createHelpUtterance, listRemainingMediaUrls } from './round-media';

describe('createHelpUtterance', () => {
  it('uses the recording of a question with one answer', () => {
    expect(createHelpUtterance(getQuestion(2)).audioUrl).toBe(getQuestion(2).answerAudioUrl);
  });

  it('speaks only the easiest of several answers', () => {
    expect(createHelpUtterance(getQuestion(10))).toEqual({
      audioUrl: null,
      text: 'Liberty. Equality',
    });
  });
});

describe('listRemainingMediaUrls', () => {
  it('lists the videos of a quick round in order, then its questions, then its help', () => {
    const questions = [getQuestion(78), getQuestion(2), getQuestion(22)];

    const round = createTestRound({ kind: 'quick', questionNumbers: [78, 2, 22] });

    expect(listRemainingMediaUrls(round)).toEqual([
      ...questions.map(({ videoUrl }) => videoUrl),
      ...questions.map(({ questionAudioUrl }) => questionAudioUrl),
      ...questions.map(({ answerAudioUrl }) => answerAudioUrl),
    ]);
  });

  it('lists one clip a question for an audio interview', () => {
    expect(listRemainingMediaUrls(createTestRound({ spokenMode: 'audio' }))).toHaveLength(20);
  });

  it('includes the question that can replace a local one', () => {
    const round = createTestRound({ questionNumbers: [1, 29] });

    expect(listRemainingMediaUrls(round)).toContain(getQuestion(20).videoUrl);
  });

  it('omits an answered question', () => {
    const round = completeTurns(createTestRound(), ['correct']);

    expect(listRemainingMediaUrls(round)).not.toContain(getQuestion(1).videoUrl);
  });
});
