import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getMaxQuestionCount } from '@/domain/interview/interview';
import type { RoundState } from '@/domain/interview/round-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function RoundHeader({ round }: { round: RoundState }): ReactNode {
  const navigation = useAppNavigation();
  const { kind, testVersion, turn, turnIndex, upcomingTurns } = round;
  const turnNumber = turnIndex + 1;
  const position = `${turnNumber} of ${kind === 'full' ? 'up to ' : ''}${getMaxQuestionCount(kind, testVersion)}`;

  return (
    <ScreenHeader onClose={() => navigation.goBack()}>
      <ProgressBar
        label="Interview progress"
        progress={turnNumber / (turnNumber + upcomingTurns.length)}
      />
      <AppText variant="label">{turn.isRecall ? 'One more time' : position}</AppText>
    </ScreenHeader>
  );
}
