import { compact } from 'es-toolkit';

import { getEasiestAnswers } from '@/domain/questions/answer-text';
import type { Question } from '@/domain/questions/question';
import { createAnswerUtterance, type Utterance } from '@/domain/questions/utterance';

import type { RoundState } from './round-state';

/** What "Show answer" speaks. */
export function createHelpUtterance(question: Question): Utterance {
  const answers = getEasiestAnswers(question);
  // The recording lists every accepted answer, so it fits only when help shows them all.
  const audioUrl = answers.length === question.answers.length ? question.answerAudioUrl : null;
  return createAnswerUtterance(answers, audioUrl);
}

/** The clips that the round can still play. A spare question can be needed as early as the next turn. */
export function listRemainingMediaUrls(round: RoundState): string[] {
  const questions = [
    round.turn.question,
    ...round.spareQuestions,
    ...round.upcomingTurns.map(({ question }) => question),
  ];
  const videoUrls = round.spokenMode === 'video' ? questions.map(({ videoUrl }) => videoUrl) : [];
  const questionAudioUrls = questions.map(({ questionAudioUrl }) => questionAudioUrl);
  const helpAudioUrls =
    round.kind === 'quick'
      ? questions.map((question) => createHelpUtterance(question).audioUrl)
      : [];
  return compact([...videoUrls, ...questionAudioUrls, ...helpAudioUrls]);
}
