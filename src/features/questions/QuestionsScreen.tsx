import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { getCardStatus } from '@/domain/scheduling/deck';
import { createQuestionFilter } from '@/domain/search/question-filter';
import { useDeck } from '@/hooks/use-deck';
import { useTestVersion } from '@/hooks/use-test-version';

import { QuestionList } from './QuestionList';
import { StatusFilters, type StatusFilter } from './StatusFilters';

export function QuestionsScreen(): ReactNode {
  const testVersion = useTestVersion();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const deck = useDeck(testVersion);
  // Deferring keeps the list out of the frame of a keystroke.
  const deferredQuery = useDeferredValue(query);

  const entries = useMemo(() => {
    const matchesQuery = createQuestionFilter(deferredQuery);
    return deck.entries.filter(
      (entry) =>
        (statusFilter === 'all' || getCardStatus(entry) === statusFilter) &&
        matchesQuery(entry.question),
    );
  }, [deck, deferredQuery, statusFilter]);

  function showAllQuestions(): void {
    setQuery('');
    setStatusFilter('all');
  }

  const header = (
    <ScreenHeader title="Questions">
      <Pill label={`${testVersion} test`} />
    </ScreenHeader>
  );

  return (
    <Screen isTab header={header} scrolls={false}>
      <SearchField
        label={`Search ${deck.entries.length} questions`}
        query={query}
        onChangeQuery={setQuery}
      />
      <StatusFilters deck={deck} selectedFilter={statusFilter} onSelect={setStatusFilter} />
      {entries.length > 0 ? (
        <QuestionList entries={entries} filterKey={`${statusFilter}/${deferredQuery}`} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            pose="hint"
            title="No questions found"
            message="Try a different word or filter."
          >
            <Button label="Show all questions" variant="secondary" onPress={showAllQuestions} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}
