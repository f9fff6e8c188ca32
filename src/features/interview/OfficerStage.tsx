import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfficerFrame } from '@/components/OfficerFrame';
import { Pill } from '@/components/Pill';
import { isAwaitingAnswer } from '@/domain/interview/round-state';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { AudioStage } from './AudioStage';
import { OfficerVideo } from './OfficerVideo';
import { ReplayButton } from './ReplayButton';
import type { RoundController } from './round-controller';

/** The video's share of the window height. It shrinks when help or typing needs the room. */
const HEIGHT_RATIO = 0.38;
const SMALL_HEIGHT_RATIO = 0.25;

interface OfficerStageProps {
  controller: RoundController;
  hasVideoFailed: boolean;
}

export function OfficerStage({
  controller: { round, dispatch },
  hasVideoFailed,
}: OfficerStageProps): ReactNode {
  const { spokenMode, phase, phaseId, turn, helpLevel, typingReason } = round;
  const { videoUrl } = turn.question;
  const isAsking = phase.name === 'asking';
  const isNarrow = useIsNarrow();
  const isSmall = useIsCompact() || helpLevel !== 'none' || typingReason !== null;
  const replayButton = (
    <ReplayButton
      isDisabled={!isAwaitingAnswer(round)}
      onPress={() => dispatch({ type: 'replayRequested' })}
    />
  );

  if (spokenMode !== 'video') {
    return (
      <AudioStage
        isSmall={isSmall}
        isSpeaking={isAsking}
        hasVideoFailed={hasVideoFailed}
        replayButton={replayButton}
      />
    );
  }

  const video = isAsking && videoUrl !== null && (
    <OfficerVideo
      key={phaseId}
      videoUrl={videoUrl}
      onEnd={() => dispatch({ type: 'playbackEnded' })}
      onInterrupt={() => dispatch({ type: 'paused' })}
      onFailure={() => dispatch({ type: 'videoFailed' })}
    />
  );

  return (
    <OfficerFrame heightRatio={isSmall ? SMALL_HEIGHT_RATIO : HEIGHT_RATIO} video={video}>
      <View style={styles.controls}>
        {replayButton}
        {!isNarrow && <Pill label="Practice officer" tone={tones.plain} />}
      </View>
    </OfficerFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
