import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Question } from '@/domain/questions/question';
import { createQuestionUtterance } from '@/domain/questions/utterance';
import { usePlayback } from '@/hooks/use-playback';
import { BUTTON_COLORS, colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { PLAYBACK_ICONS } from './AudioButton';
import { Control } from './Control';
import { Icon } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { Row } from './Row';

/** Plays the question at normal or slow speed. */
export function QuestionAudioButtons({ question }: { question: Question }): ReactNode {
  const utterance = createQuestionUtterance(question);
  const normalPlayback = usePlayback(utterance, 'normal');
  const slowPlayback = usePlayback(utterance, 'slow');
  const isSlowPlaying = slowPlayback.status === 'playing';

  return (
    <Row gap="md">
      <Control
        label={normalPlayback.status === 'playing' ? 'Stop question' : 'Play question'}
        onPress={normalPlayback.togglePlayback}
      >
        {({ pressed }) => (
          <RaisedSurface
            surfaceColors={BUTTON_COLORS.primary}
            borderRadius={radius.card}
            isPressed={pressed}
            faceStyle={styles.playFace}
          >
            <Icon name={PLAYBACK_ICONS[normalPlayback.status]} size={28} color={colors.onPrimary} />
          </RaisedSurface>
        )}
      </Control>
      <Control
        label={isSlowPlaying ? 'Stop slow question' : 'Play question slowly'}
        onPress={slowPlayback.togglePlayback}
      >
        {({ pressed }) => (
          <RaisedSurface
            surfaceColors={BUTTON_COLORS.secondary}
            borderRadius={radius.button}
            isPressed={pressed}
            faceStyle={styles.slowFace}
          >
            <AppText variant="button">{isSlowPlaying ? 'Stop' : 'Slow'}</AppText>
          </RaisedSurface>
        )}
      </Control>
    </Row>
  );
}

const styles = StyleSheet.create({
  playFace: { width: 64, height: 56, alignItems: 'center', justifyContent: 'center' },
  slowFace: {
    minWidth: 84,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
