import { groupBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { AddGapsActions } from '@/components/AddGapsActions';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroupList } from '@/components/RowGroupList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Gap } from '@/domain/interview/gaps';
import { useInterviewStore } from '@/hooks/app-context';
import { useTestVersion } from '@/hooks/use-test-version';
import { formatCount } from '@/lib/format';
import type { RootStackScreenProps } from '@/lib/routes';

import { useGaps } from './use-gaps';

export function GapsScreen({ navigation }: RootStackScreenProps<'Gaps'>): ReactNode {
  const gaps = useGaps();
  const testVersion = useTestVersion();
  const loadRecord = useInterviewStore((state) => state.loadRecord);
  const addGapsToStudy = useInterviewStore((state) => state.addGapsToStudy);
  const [hasFailed, setHasFailed] = useState(false);
  const header = <ScreenHeader title="Interview gaps" onBack={() => navigation.goBack()} />;

  async function addAllGaps(): Promise<void> {
    const gapGroups = Object.entries(groupBy(gaps, (gap) => gap.interviewId));
    const reads = await Promise.allSettled(
      gapGroups.map(([interviewId]) => loadRecord(interviewId)),
    );
    setHasFailed(reads.some((read) => read.status === 'rejected'));
    for (const [interviewId, interviewGaps] of gapGroups) {
      addGapsToStudy(
        interviewId,
        interviewGaps.map((gap) => gap.question.id),
      );
    }
  }

  if (gaps.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          pose="success"
          title="No gaps right now"
          message="You know every answer that you missed before."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {hasFailed && (
        <Notice kind="error" message="We could not add every card. Please try again." />
      )}
      <AddGapsActions
        gapStatuses={gaps.map((gap) => gap.gapStatus)}
        testVersion={testVersion}
        onAdd={() => void addAllGaps()}
      />
    </>
  );

  function renderGap({ question, missCount, gapStatus }: Gap): ReactNode {
    return (
      <ListRow
        title={question.text}
        caption={`Missed ${formatCount(missCount, 'time')}${gapStatus === 'added' ? ' · Added to Study' : ''}`}
        onPress={() =>
          navigation.navigate('QuestionDetail', { questionId: question.id, testVersion })
        }
      />
    );
  }

  return (
    <Screen header={header} footer={footer} scrolls={false}>
      <RowGroupList
        header={
          <AppText>
            You missed these questions. Each one leaves the list when you know it again.
          </AppText>
        }
        items={gaps}
        getKey={(gap) => gap.question.id}
        renderRow={renderGap}
      />
    </Screen>
  );
}
