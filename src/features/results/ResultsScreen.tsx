import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingIndicator } from '@/components/LoadingIndicator';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootStackScreenProps } from '@/lib/routes';

import { RoundResults } from './RoundResults';
import { useInterviewRecord } from './use-interview-record';

export function ResultsScreen({ navigation, route }: RootStackScreenProps<'Results'>): ReactNode {
  const { interviewId, followsRound = false } = route.params;
  const { record, readStatus, retryRead } = useInterviewRecord(interviewId);

  if (record) {
    return <RoundResults record={record} followsRound={followsRound} />;
  }
  return (
    <Screen header={<ScreenHeader title="Results" onClose={() => navigation.goBack()} />}>
      {readStatus === 'loading' && <LoadingIndicator />}
      {readStatus === 'failed' && (
        <EmptyState
          pose="hint"
          title="We could not open these results"
          message="Nothing was deleted."
        >
          <Button label="Retry" onPress={retryRead} />
        </EmptyState>
      )}
      {readStatus === 'done' && (
        <EmptyState
          pose="hint"
          title="These answers can’t be opened"
          message="They were damaged on this phone. Your score and your other results are safe."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
