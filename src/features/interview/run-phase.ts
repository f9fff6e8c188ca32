import { createHelpUtterance } from '@/domain/interview/round-media';
import type { RoundEvent } from '@/domain/interview/round-reducer';
import { isScoredTurn } from '@/domain/interview/round-state';
import { createQuestionUtterance, type Utterance } from '@/domain/questions/utterance';
import type { AppContextValue } from '@/hooks/app-context';

import { gradeTurn } from './grade-turn';
import type { RoundController } from './round-controller';

/**
 * Does the work of the current phase and resolves to the event that ends it. Resolves to null for a
 * phase that the user, OfficerVideo or LiveTranscript ends.
 */
export async function runPhase(
  { round, questions }: Pick<RoundController, 'round' | 'questions'>,
  interviewId: string,
  { audioSession, services, stores }: AppContextValue,
  signal: AbortSignal,
): Promise<RoundEvent | null> {
  const { phase, turn } = round;
  const { question } = turn;

  async function playUtterance(utterance: Utterance): Promise<RoundEvent> {
    const outcome = await audioSession.playUtterance(utterance, 'normal', signal);
    // After a failure the round goes on, since the user can read the question.
    return { type: outcome === 'interrupted' ? 'paused' : 'playbackEnded' };
  }

  switch (phase.name) {
    case 'asking': {
      const playsVideo = round.spokenMode === 'video' && question.videoUrl !== null;
      return playsVideo ? null : playUtterance(createQuestionUtterance(question));
    }
    case 'speakingAnswer':
      return playUtterance(createHelpUtterance(question));
    case 'finalizing':
      return { type: 'transcriptFinalized', transcript: await audioSession.stopListening() };
    case 'grading': {
      const answer = await gradeTurn(turn, phase.transcript, services.languageModel);
      if (isScoredTurn(round) && !signal.aborted) {
        stores.interview.getState().saveAnswer(interviewId, answer);
      }
      return { type: 'answerGraded', verdict: answer.verdict, questions };
    }
    default:
      return null;
  }
}
