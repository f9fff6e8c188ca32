import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import {
  CARD_STATUSES,
  countCardStatuses,
  type CardStatus,
  type Deck,
} from '@/domain/scheduling/deck';
import { GRADE_TONES } from '@/theme/colors';
import { spacing } from '@/theme/layout';

export type StatusFilter = CardStatus | 'all';

interface StatusFiltersProps {
  deck: Deck;
  selectedFilter: StatusFilter;
  onSelect: (filter: StatusFilter) => void;
}

export function StatusFilters({ deck, selectedFilter, onSelect }: StatusFiltersProps): ReactNode {
  const counts = countCardStatuses(deck);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        label="All"
        isSelected={selectedFilter === 'all'}
        onPress={() => onSelect('all')}
      />
      {CARD_STATUSES.map((status) => (
        <FilterChip
          key={status}
          label={`${GRADE_TONES[status].label} ${counts[status]}`}
          tone={GRADE_TONES[status]}
          isSelected={selectedFilter === status}
          onPress={() => onSelect(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: spacing.xs,
  },
  chips: { gap: spacing.xs + 2, paddingHorizontal: spacing.lg },
});
