import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { useStreakDayCount } from '@/hooks/use-streak-day-count';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/layout';

export function StreakBadge(): ReactNode {
  const dayCount = useStreakDayCount();

  return (
    <View accessible aria-label={`${formatCount(dayCount, 'day')} in a row`} style={styles.badge}>
      <Illustration name="streak" size={20} />
      <AppText variant="strong">{dayCount}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: sizes.outline,
    borderRadius: radius.pill,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
