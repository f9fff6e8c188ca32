import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Control } from '@/components/Control';
import { InterviewDateSheet } from '@/components/InterviewDateSheet';
import { Pill } from '@/components/Pill';
import type { TestVersion } from '@/domain/questions/test-version';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeck } from '@/hooks/use-deck';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useNow } from '@/hooks/use-now';
import { colors, tones } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

import { getBannerContent } from './banner-content';

export function StudyBanner({ testVersion }: { testVersion: TestVersion }): ReactNode {
  const navigation = useAppNavigation();
  const deck = useDeck(testVersion);
  const now = useNow();
  const isNarrow = useIsNarrow();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { dateLabel, pose, title, caption, actionLabel, isCaughtUp } = getBannerContent(deck, now);

  function openStudy(): void {
    navigation.navigate('Study', { testVersion, startsAhead: isCaughtUp });
  }

  return (
    <>
      <Banner
        pose={pose}
        action={<Button label={actionLabel} variant="inverse" onPress={openStudy} />}
      >
        <Control
          label={dateLabel}
          onPress={() => setIsDateSheetOpen(true)}
          style={styles.dateButton}
        >
          <Pill label={dateLabel} tone={tones.banner} icon="calendar" />
        </Control>
        <AppText
          role="heading"
          variant={isCaughtUp || isNarrow ? 'title' : 'display'}
          color={colors.onPrimary}
        >
          {title}
        </AppText>
        <AppText variant={isNarrow ? 'notice' : 'listItem'} color={colors.onPrimary}>
          {caption}
        </AppText>
      </Banner>
      {isDateSheetOpen && <InterviewDateSheet onClose={() => setIsDateSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  dateButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
});
