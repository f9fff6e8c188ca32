import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/layout';

import { RowGroupItem } from './RowGroupItem';

interface RowGroupListProps<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A RowGroup of any length: it scrolls, and renders only the visible rows. */
export function RowGroupList<Item extends { id: string }>({
  items,
  renderRow,
}: RowGroupListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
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
  content: { paddingBottom: spacing.lg },
});
