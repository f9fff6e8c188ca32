import { useEffect, useEffectEvent, useReducer } from 'react';

import { reduceRound } from '@/domain/interview/round-reducer';
import { createRound } from '@/domain/interview/round-turns';
import { useAppContext } from '@/hooks/app-context';
import { useQuestions } from '@/hooks/use-questions';
import type { RootStackParamList } from '@/lib/routes';

import type { RoundController } from './round-controller';
import { runPhase } from './run-phase';

/** Runs the round's state machine and the playback and grading that each phase needs. */
export function useRound({
  interview,
  spokenMode,
  typingReason,
}: RootStackParamList['Interview']): RoundController {
  const context = useAppContext();
  const questions = useQuestions(interview.testVersion);
  const [round, dispatch] = useReducer(reduceRound, null, () =>
    createRound({ ...interview, spokenMode, typingReason }, questions, context.services.random),
  );

  const startPhase = useEffectEvent(async (signal: AbortSignal) => {
    const event = await runPhase({ round, questions }, interview.id, context, signal);
    if (event && !signal.aborted) {
      dispatch(event);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void startPhase(controller.signal);
    return () => controller.abort();
  }, [round.phaseId]);

  return { round, questions, dispatch };
}
