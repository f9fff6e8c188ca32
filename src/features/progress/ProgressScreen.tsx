import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatTile } from '@/components/StatTile';
import { TextButton } from '@/components/TextButton';
import { TileRow } from '@/components/TileRow';
import { useInterviewStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStreakDayCount } from '@/hooks/use-streak-day-count';

import { EmptyProgress } from './EmptyProgress';
import { GapsCard } from './GapsCard';
import { InterviewRow } from './InterviewRow';
import { ScoreCard } from './ScoreCard';

const LATEST_INTERVIEW_COUNT = 3;

export function ProgressScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { listed, finished, passedCount } = useInterviewStore((state) => state.history);
  const streakDayCount = useStreakDayCount();
  const header = <ScreenHeader title="Progress" />;

  if (listed.length === 0) {
    return (
      <Screen isTab header={header}>
        <EmptyProgress />
      </Screen>
    );
  }
  return (
    <Screen isTab header={header}>
      <TileRow>
        <StatTile illustration="video" value={finished.full.length} label="Interviews" />
        <StatTile illustration="trophy" value={passedCount} label="Passed" />
        <StatTile illustration="streak" value={streakDayCount} label="Day streak" />
      </TileRow>
      <ScoreCard finished={finished} />
      <Row justify="space-between" wraps>
        <AppText role="heading" variant="subheading">
          Latest interviews
        </AppText>
        <TextButton label="See all" onPress={() => navigation.navigate('History')} />
      </Row>
      <RowGroup>
        {listed.slice(0, LATEST_INTERVIEW_COUNT).map((interview) => (
          <InterviewRow key={interview.id} interview={interview} />
        ))}
      </RowGroup>
      <GapsCard />
    </Screen>
  );
}
