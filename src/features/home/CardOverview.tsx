import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import type { TestVersion } from '@/domain/questions/test-version';
import { CARD_STATUSES, countCardStatuses } from '@/domain/scheduling/deck';
import { useDeck } from '@/hooks/use-deck';
import { GRADE_TONES } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

/** How many cards have each last grade. */
export function CardOverview({ testVersion }: { testVersion: TestVersion }): ReactNode {
  const deck = useDeck(testVersion);
  const counts = countCardStatuses(deck);
  const totalCount = deck.entries.length;

  return (
    <Card>
      <Row justify="space-between" wraps>
        <AppText role="heading" variant="rowTitle">
          Your cards
        </AppText>
        <AppText variant="caption">
          {totalCount - counts.new} of {totalCount} studied
        </AppText>
      </Row>
      <View style={styles.bar}>
        {CARD_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={{ flex: counts[status], backgroundColor: GRADE_TONES[status].fill }}
          />
        ))}
      </View>
      <Row justify="space-between" wraps>
        {CARD_STATUSES.map((status) => (
          <View
            key={status}
            accessible
            aria-label={`${GRADE_TONES[status].label}: ${counts[status]}`}
            style={styles.legendItem}
          >
            <Row gap="xs">
              <View style={[styles.dot, { backgroundColor: GRADE_TONES[status].fill }]} />
              <AppText variant="subheading">{counts[status]}</AppText>
            </Row>
            <AppText variant="caption">{GRADE_TONES[status].label}</AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: radius.pill, overflow: 'hidden' },
  legendItem: { alignItems: 'center' },
  dot: { width: spacing.sm + 2, height: spacing.sm + 2, borderRadius: radius.pill },
});
