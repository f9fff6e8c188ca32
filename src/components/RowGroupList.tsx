import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/layout';

import { RowGroupItem } from './RowGroupItem';

interface RowGroupListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** A RowGroup of any length: it scrolls, and renders only the visible rows. */
export function RowGroupList<Item>({
  items,
  getKey,
  header,
  renderRow,
}: RowGroupListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  content: { paddingBottom: spacing.lg },
});
