import type { ReactNode } from 'react';
import { View } from 'react-native';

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
    <Card padding="small" fillsHeight>
      <View accessible aria-label={`${label}: ${value}`}>
        <Row gap="xs">
          <Illustration name={illustration} size={26} />
          <AppText variant="heading">{value}</AppText>
        </Row>
        <AppText variant="caption">{label}</AppText>
      </View>
    </Card>
  );
}
