import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OfficerPoster } from '@/components/OfficerPoster';
import { Pill } from '@/components/Pill';
import { isAwaitingAnswer } from '@/domain/interview/round-state';
import { colors, tones } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

import { AudioStage } from './AudioStage';
import { OfficerVideo } from './OfficerVideo';
import { ReplayButton } from './ReplayButton';
import type { RoundController } from './round-controller';

/** The video's share of the window height. It shrinks when help or typing needs the room. */
const HEIGHT_RATIO = 0.32;
const REDUCED_HEIGHT_RATIO = 0.25;

interface OfficerStageProps {
  controller: RoundController;
  hasVideoFailed: boolean;
}

export function OfficerStage({
  controller: { round, dispatch },
  hasVideoFailed,
}: OfficerStageProps): ReactNode {
  const { spokenMode, phase, phaseId, turn } = round;
  const isAsking = phase.name === 'asking';
  const needsRoom = round.helpLevel !== 'none' || round.typingReason !== null;
  const height = useWindowDimensions().height * (needsRoom ? REDUCED_HEIGHT_RATIO : HEIGHT_RATIO);
  const replayButton = (
    <ReplayButton
      isDisabled={!isAwaitingAnswer(round)}
      onPress={() => dispatch({ type: 'replayRequested' })}
    />
  );

  if (spokenMode !== 'video') {
    return (
      <AudioStage
        isSmall={needsRoom}
        isSpeaking={isAsking}
        hasVideoFailed={hasVideoFailed}
        replayButton={replayButton}
      />
    );
  }
  return (
    <View style={[styles.stage, { height }]}>
      <OfficerPoster />
      {isAsking && turn.question.videoUrl !== null && (
        <OfficerVideo
          key={phaseId}
          videoUrl={turn.question.videoUrl}
          onEnd={() => dispatch({ type: 'playbackEnded' })}
          onFailure={() => dispatch({ type: 'videoFailed' })}
        />
      )}
      <View style={styles.overlay}>
        <Pill label="Practice officer" tone={tones.plain} />
        {replayButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    justifyContent: 'flex-end',
    borderWidth: sizes.outline,
    borderRadius: radius.banner,
    borderColor: colors.controlOutline,
    overflow: 'hidden',
  },
  overlay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
