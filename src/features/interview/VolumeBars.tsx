import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

const BAR_HEIGHTS = [10, 20, 28, 16, 24, 12];
const SILENT_SCALE = 0.5;

/** `volume` is from 0 to 1. As a shared value, it animates the bars without a render. */
export function VolumeBars({ volume }: { volume: SharedValue<number> }): ReactNode {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: withTiming(SILENT_SCALE + (1 - SILENT_SCALE) * volume.get(), { duration: 100 }) },
    ],
  }));

  return (
    <Animated.View style={[styles.bars, scaleStyle]}>
      {BAR_HEIGHTS.map((height) => (
        <View key={height} style={[styles.bar, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: 4, borderRadius: radius.pill, backgroundColor: colors.primary },
});
