import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { useInterviewStore, useTimeStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount, formatPastDate } from '@/lib/format';
import { getInterviewBadge } from '@/lib/interview-badge';

export function LastScoreCard(): ReactNode {
  const navigation = useAppNavigation();
  const today = useTimeStore((state) => state.today);
  const finishedInterviews = useInterviewStore((state) => state.history.finished.full);
  const [latestFinished] = finishedInterviews;
  const countLabel = formatCount(finishedInterviews.length, 'interview');
  const trophy = <Illustration name="trophy" />;

  return (
    <Card padding="rows">
      {latestFinished ? (
        <ListRow
          leading={trophy}
          title={`Last score: ${latestFinished.correctCount} of ${latestFinished.askedCount}`}
          caption={`${countLabel} · ${formatPastDate(latestFinished.startedAt, today)}`}
          badge={<Pill {...getInterviewBadge(latestFinished)} />}
          trailing={false}
          onPress={() => navigation.navigate('Results', { interviewId: latestFinished.id })}
        />
      ) : (
        <ListRow leading={trophy} title="No score yet" caption={countLabel} />
      )}
    </Card>
  );
}
