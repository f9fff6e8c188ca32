import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { BANNER_GRADIENT } from '@/theme/colors';

export function BannerGradient({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <LinearGradient
      colors={BANNER_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
