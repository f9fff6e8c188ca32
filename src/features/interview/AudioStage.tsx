import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BannerGradient } from '@/components/BannerGradient';
import { OfficerPoster } from '@/components/OfficerPoster';
import { useFontScale } from '@/hooks/use-font-scale';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

/** At the default text size. With less room Replay moves to its own line. */
const MIN_TEXT_WIDTH = 76;

interface AudioStageProps {
  isSmall: boolean;
  isSpeaking: boolean;
  hasVideoFailed: boolean;
  replayButton: ReactNode;
}

/** The officer's portrait, for a round without video. Its ring lights up while he speaks. */
export function AudioStage({
  isSmall,
  isSpeaking,
  hasVideoFailed,
  replayButton,
}: AudioStageProps): ReactNode {
  const isNarrow = useIsNarrow();
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const portraitSize = isSmall ? 56 : 124;
  const idleCaption = hasVideoFailed ? 'No video right now. Audio only.' : 'Take your time';

  return (
    <BannerGradient style={[styles.stage, isSmall && styles.row]}>
      <View style={[styles.ring, isSpeaking && styles.speakingRing]}>
        <View style={[styles.portrait, { width: portraitSize, height: portraitSize }]}>
          <View style={styles.closeUp}>
            <OfficerPoster />
          </View>
        </View>
      </View>
      <View style={isSmall && [styles.rowText, { flexBasis }]}>
        <AppText variant="strong" color={colors.onPrimary} isCentered={!isSmall}>
          {isNarrow ? 'Officer' : 'Practice officer'}
        </AppText>
        <AppText variant="caption" color={colors.onPrimary} isCentered={!isSmall}>
          {isSpeaking ? 'Speaking…' : idleCaption}
        </AppText>
      </View>
      {replayButton}
    </BannerGradient>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.banner,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  rowText: { flexGrow: 1 },
  ring: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.bannerHighlight },
  speakingRing: { backgroundColor: colors.hintOutline },
  portrait: { borderRadius: radius.pill, overflow: 'hidden' },
  closeUp: { flex: 1, transform: [{ scale: 1.5 }, { translateY: '10%' }] },
});
