import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/theme/layout';

import { Card } from './Card';
import { Divider } from './Divider';

const CLIPPED_HEIGHT = radius.banner;

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One row of a RowGroup in a virtualized list, where rows cannot share a parent. Each row draws a
 * whole card and clips the ends that touch its neighbours.
 */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  return (
    <View style={styles.clip}>
      <View style={[!isFirst && styles.clippedTop, !isLast && styles.clippedBottom]}>
        <Card padding="rows">
          <View style={[!isFirst && styles.paddedTop, !isLast && styles.paddedBottom]}>
            {children}
            {!isLast && <Divider />}
          </View>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  clippedTop: { marginTop: -CLIPPED_HEIGHT },
  clippedBottom: { marginBottom: -CLIPPED_HEIGHT },
  paddedTop: { paddingTop: CLIPPED_HEIGHT - sizes.outline },
  paddedBottom: { paddingBottom: CLIPPED_HEIGHT - sizes.bottomEdge },
});
