import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { RowGroupList } from '@/components/RowGroupList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useInterviewStore } from '@/hooks/app-context';
import { formatCount } from '@/lib/format';
import type { RootStackScreenProps } from '@/lib/routes';

import { InterviewRow } from './InterviewRow';

export function HistoryScreen({ navigation }: RootStackScreenProps<'History'>): ReactNode {
  const interviews = useInterviewStore((state) => state.history.listed);
  const header = (
    <ScreenHeader title="All interviews" onBack={() => navigation.goBack()}>
      <AppText variant="caption">{formatCount(interviews.length, 'round')}</AppText>
    </ScreenHeader>
  );

  return (
    <Screen header={header} scrolls={false}>
      <RowGroupList
        items={interviews}
        getKey={(interview) => interview.id}
        renderRow={(interview) => <InterviewRow interview={interview} />}
      />
    </Screen>
  );
}
