import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/use-is-narrow';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

import { BannerGradient } from './BannerGradient';
import { Mascot, type MascotPose } from './Mascot';

const HIGHLIGHT_SCALE = 1.55;

interface BannerProps {
  pose: MascotPose;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ pose, action, children }: BannerProps): ReactNode {
  const mascotSize = useIsNarrow() ? 84 : 124;

  return (
    <BannerGradient style={styles.banner}>
      <View style={styles.content}>
        <View style={styles.mascot}>
          <View style={styles.highlight} />
          <Mascot key={pose} pose={pose} size={mascotSize} />
        </View>
        <View style={styles.text}>{children}</View>
      </View>
      {action}
    </BannerGradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.banner, overflow: 'hidden' },
  // The mascot is the first child, so that the text is drawn over its highlight.
  content: { flexDirection: 'row-reverse', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  mascot: { margin: -spacing.xs, marginRight: -spacing.sm },
  highlight: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.bannerHighlight,
    transform: [{ translateX: spacing.lg }, { scale: HIGHLIGHT_SCALE }],
  },
});
