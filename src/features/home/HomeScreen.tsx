import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useTestVersion } from '@/hooks/use-test-version';

import { CardOverview } from './CardOverview';
import { LastScoreCard } from './LastScoreCard';
import { LocationCard } from './LocationCard';
import { PracticeTiles } from './PracticeTiles';
import { StreakBadge } from './StreakBadge';
import { StudyBanner } from './StudyBanner';

export function HomeScreen(): ReactNode {
  const testVersion = useTestVersion();
  const header = (
    <ScreenHeader title="Today">
      <Pill label={`${testVersion} test`} />
      <StreakBadge />
    </ScreenHeader>
  );

  return (
    <Screen isTab header={header}>
      <StudyBanner testVersion={testVersion} />
      <AppText role="heading" variant="subheading">
        Say it out loud
      </AppText>
      <PracticeTiles testVersion={testVersion} />
      <LastScoreCard />
      <CardOverview testVersion={testVersion} />
      <LocationCard />
    </Screen>
  );
}
