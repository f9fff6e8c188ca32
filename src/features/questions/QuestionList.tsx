import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroupItem } from '@/components/RowGroupItem';
import type { DeckEntry } from '@/domain/scheduling/deck';
import { spacing } from '@/theme/layout';

import { QuestionRow } from './QuestionRow';

interface ListItem {
  entry: DeckEntry;
  startsTopic: boolean;
  endsTopic: boolean;
}

interface QuestionListProps {
  entries: DeckEntry[];
  /** The list scrolls to the top when this changes. */
  filterKey: string;
}

function groupByTopic(entries: DeckEntry[]): ListItem[] {
  return entries.map((entry, index) => ({
    entry,
    startsTopic: entries[index - 1]?.question.topic !== entry.question.topic,
    endsTopic: entries[index + 1]?.question.topic !== entry.question.topic,
  }));
}

function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
  return (
    <>
      {item.startsTopic && (
        <AppText
          role="heading"
          variant="overline"
          style={[styles.topic, index > 0 && styles.laterTopic]}
        >
          {item.entry.question.topic}
        </AppText>
      )}
      <RowGroupItem isFirst={item.startsTopic} isLast={item.endsTopic}>
        <QuestionRow entry={item.entry} />
      </RowGroupItem>
    </>
  );
}

export const QuestionList = memo(function QuestionList({
  entries,
  filterKey,
}: QuestionListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={groupByTopic(entries)}
      keyExtractor={(item) => item.entry.question.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  topic: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  laterTopic: { paddingTop: spacing.xl },
});
