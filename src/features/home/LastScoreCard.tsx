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
  const [interview] = finishedInterviews;
  const countLabel = formatCount(finishedInterviews.length, 'interview');

  if (!interview) {
    return (
      <Card padding="rows">
        <ListRow
          leading={<Illustration name="trophy" />}
          title="No score yet"
          caption={countLabel}
        />
      </Card>
    );
  }

  const badge = getInterviewBadge(interview);
  const title = `Last score: ${interview.correctCount} of ${interview.askedCount}`;
  const caption = `${countLabel} · ${formatPastDate(interview.startedAt, today)}`;

  return (
    <Card padding="rows">
      <ListRow
        leading={<Illustration name={interview.status === 'passed' ? 'trophy' : 'capitol'} />}
        title={title}
        caption={caption}
        label={`${title}, ${caption}, ${badge.label}`}
        badge={<Pill {...badge} />}
        hasChevron={false}
        onPress={() => navigation.navigate('Results', { interviewId: interview.id })}
      />
    </Card>
  );
}
