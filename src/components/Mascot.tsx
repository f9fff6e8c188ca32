import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import hint from '@assets/artwork/mascot-hint.png';
import idle from '@assets/artwork/mascot-idle.png';
import success from '@assets/artwork/mascot-success.png';
import welcome from '@assets/artwork/mascot-welcome.png';

const IMAGES = { hint, idle, success, welcome };
const CELEBRATION_START_SCALE = 0.6;

export type MascotPose = keyof typeof IMAGES;

interface MascotProps {
  pose: MascotPose;
  size: number;
}

/** The `success` pose springs in once. */
export function Mascot({ pose, size }: MascotProps): ReactNode {
  const scale = useSharedValue(pose === 'success' ? CELEBRATION_START_SCALE : 1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <Animated.Image
      source={IMAGES[pose]}
      style={[{ width: size, height: size }, scaleStyle]}
      aria-hidden
    />
  );
}
