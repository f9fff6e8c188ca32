import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Control } from '@/components/Control';
import { InterviewDateSheet } from '@/components/InterviewDateSheet';
import { Pill } from '@/components/Pill';
import type { TestVersion } from '@/domain/questions/test-version';
import { useTimeStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeck } from '@/hooks/use-deck';
import { colors, tones } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

import { getBannerContent } from './banner-content';

export function StudyBanner({ testVersion }: { testVersion: TestVersion }): ReactNode {
  const navigation = useAppNavigation();
  const deck = useDeck(testVersion);
  const now = useTimeStore((state) => state.now);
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
        <AppText role="heading" variant={isCaughtUp ? 'title' : 'display'} color={colors.onPrimary}>
          {title}
        </AppText>
        <AppText variant="listItem" color={colors.onPrimary}>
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
