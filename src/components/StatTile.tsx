import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Row } from './Row';

interface StatTileProps {
  illustration: IllustrationName;
  value: number;
  label: string;
}

export function StatTile({ illustration, value, label }: StatTileProps): ReactNode {
  return (
    <Card padding="none" fillsHeight>
      <View accessible aria-label={`${label}: ${value}`} style={styles.content}>
        <Row gap="xs" justify="center" wraps>
          <Illustration name={illustration} size={26} />
          <AppText variant="heading">{value}</AppText>
        </Row>
        <AppText variant="caption">{label}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.md },
});
