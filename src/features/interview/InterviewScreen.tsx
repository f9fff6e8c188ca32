import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';

import { listRemainingMediaUrls } from '@/domain/interview/round-media';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { usePrefetch } from '@/hooks/use-prefetch';
import type { RootStackScreenProps } from '@/lib/routes';

import { LeaveDialog } from './LeaveDialog';
import { TurnView } from './TurnView';
import { useLeaveGuard } from './use-leave-guard';
import { useRound } from './use-round';
import { useSpeechRecovery } from './use-speech-recovery';

/** One round: a quick practice or a full interview. */
export function InterviewScreen({
  navigation,
  route,
}: RootStackScreenProps<'Interview'>): ReactNode {
  const { interview } = route.params;
  const controller = useRound(route.params);
  const { round, dispatch } = controller;
  const isFinished = round.phase.name === 'finished';
  const leaveGuard = useLeaveGuard(!isFinished);
  const isForeground = useIsForeground();
  const isInterrupted = !isForeground || leaveGuard.isConfirming;

  useSpeechRecovery(controller, isForeground);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePrefetch(listRemainingMediaUrls(round));

  // An answer that is being graded cannot pause, so the next phase tries again.
  useEffect(() => {
    if (isInterrupted) {
      dispatch({ type: 'paused' });
    }
  }, [isInterrupted, round.phaseId, dispatch]);

  useEffect(() => {
    if (isFinished) {
      navigation.replace('Results', { interviewId: interview.id, followsRound: true });
    }
  }, [isFinished, navigation, interview.id]);

  return (
    <>
      <TurnView
        controller={controller}
        hasVideoFailed={round.spokenMode !== route.params.spokenMode}
      />
      {leaveGuard.isConfirming && (
        <LeaveDialog
          interview={interview}
          answerCount={round.verdicts.length}
          onStay={leaveGuard.cancelLeave}
          onLeave={leaveGuard.confirmLeave}
        />
      )}
    </>
  );
}
