import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Utterance } from '@/domain/questions/utterance';
import { usePlayback } from '@/hooks/use-playback';
import { colors } from '@/theme/colors';
import { radius, sizes } from '@/theme/layout';

import { Control } from './Control';
import { Icon } from './Icon';

export const PLAYBACK_ICONS = {
  idle: 'volume-high',
  playing: 'stop',
  failed: 'volume-mute',
} as const;

interface AudioButtonProps {
  /** What is played, such as "answer". */
  subject: string;
  utterance: Utterance;
}

export function AudioButton({ subject, utterance }: AudioButtonProps): ReactNode {
  const { status, togglePlayback } = usePlayback(utterance, 'normal');
  const isPlaying = status === 'playing';

  return (
    <Control
      label={`${isPlaying ? 'Stop' : 'Play'} ${subject}`}
      onPress={togglePlayback}
      style={[styles.control, isPlaying && styles.playing]}
    >
      <Icon
        name={PLAYBACK_ICONS[status]}
        size={24}
        color={isPlaying ? colors.onPrimary : colors.primary}
      />
    </Control>
  );
}

const styles = StyleSheet.create({
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button + 2,
    backgroundColor: colors.primaryTint,
  },
  playing: { backgroundColor: colors.primary },
});
