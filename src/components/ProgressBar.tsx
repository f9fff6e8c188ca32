import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** Fills the free width of a row. */
export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const percent = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    minWidth: spacing.xxxl,
    height: spacing.md,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
});
