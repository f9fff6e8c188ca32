import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { getLocalDay } from '@/domain/calendar/local-day';
import { getPendingDueTimes } from '@/domain/scheduling/card-due';
import { getGradableCards, type Deck } from '@/domain/scheduling/deck';
import { buildForecast } from '@/domain/scheduling/forecast';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useNow } from '@/hooks/use-now';
import { formatCount, formatTimeUntil } from '@/lib/format';
import { colors, tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { MAX_COLUMN_FONT_SCALE } from '@/theme/typography';

const MIN_BAR_HEIGHT = 4;

export function ForecastCard({ deck }: { deck: Deck }): ReactNode {
  const now = useNow();
  const maxBarHeight = useIsCompact() ? 36 : 64;
  const forecast = buildForecast(deck, now);
  const maxDueCount = Math.max(1, ...forecast.map((day) => day.dueCount));
  const [nextDueAt] = getPendingDueTimes(getGradableCards(deck), getLocalDay(now));

  return (
    <Card>
      <Row justify="space-between" wraps>
        <AppText role="heading" variant="rowTitle">
          Coming up
        </AppText>
        {nextDueAt !== undefined && (
          <Pill
            label={`Next card ${formatTimeUntil(nextDueAt, now)}`}
            tone={tones.error}
            icon="time"
          />
        )}
      </Row>
      <View style={styles.chart}>
        {forecast.map(({ studyAt, dueCount }, index) => (
          <View
            key={studyAt}
            accessible
            aria-label={`${format(studyAt, 'EEEE')}: ${formatCount(dueCount, 'card')} to review`}
            style={styles.day}
          >
            <AppText variant="pill" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
              {dueCount}
            </AppText>
            <View
              style={[
                styles.bar,
                index === 0 && styles.tomorrow,
                { height: Math.max(MIN_BAR_HEIGHT, (maxBarHeight * dueCount) / maxDueCount) },
              ]}
            />
            <AppText variant="pill" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
              {format(studyAt, 'EEE')}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" isCentered>
        Cards each day, if you remember them all
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '78%', borderRadius: spacing.sm, backgroundColor: colors.primaryMuted },
  tomorrow: { backgroundColor: colors.primary },
});
