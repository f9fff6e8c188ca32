import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { radius } from '@/theme/layout';

import { SILENCE_TIMEOUT_MS } from './use-listening';

/** A bar that empties over the silence timeout, from the moment that it mounts. */
export function SilenceTimer(): ReactNode {
  const remainingPercent = useSharedValue(100);
  const widthStyle = useAnimatedStyle(() => ({ width: `${remainingPercent.get()}%` }));

  useEffect(() => {
    // The motion is the information, so it runs with reduced motion too.
    remainingPercent.set(
      withTiming(0, {
        duration: SILENCE_TIMEOUT_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [remainingPercent]);

  return (
    <View accessible role="timer" aria-label="Time until the next question" style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.primary },
});
