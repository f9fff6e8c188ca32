import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradeTile } from '@/components/GradeTile';
import { Mascot } from '@/components/Mascot';
import { Stack } from '@/components/Stack';
import { TileRow } from '@/components/TileRow';
import { GRADES } from '@/domain/scheduling/card-state';
import type { Deck } from '@/domain/scheduling/deck';
import type { SessionState } from '@/domain/scheduling/session-reducer';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsCompact } from '@/hooks/use-is-compact';
import { formatCount } from '@/lib/format';

import { ForecastCard } from './ForecastCard';
import { UnansweredCards } from './UnansweredCards';

function formatEffort({ reviews, startedAt }: SessionState): string {
  const lastReview = reviews.at(-1);
  if (!lastReview) {
    return 'No cards are due right now.';
  }
  const minutes = differenceInMinutes(lastReview.reviewedAt, startedAt, {
    roundingMethod: 'round',
  });
  return `You studied ${formatCount(reviews.length, 'card')} in ${formatCount(Math.max(1, minutes), 'minute')}.`;
}

export function SessionSummary({
  deck,
  session,
}: {
  deck: Deck;
  session: SessionState;
}): ReactNode {
  const { reviews } = session;
  const isCompact = useIsCompact();
  useAnnouncement('All caught up');

  return (
    <>
      <Stack gap="xs" isCentered>
        <Mascot pose="success" size={isCompact ? 96 : 160} />
        <AppText role="heading" variant="title" isCentered>
          All caught up
        </AppText>
        <AppText isCentered>{formatEffort(session)}</AppText>
      </Stack>
      {reviews.length > 0 && (
        <TileRow>
          {GRADES.map((grade) => (
            <GradeTile
              key={grade}
              grade={grade}
              caption={formatCount(
                reviews.filter((review) => review.grade === grade).length,
                'card',
              )}
              isFlat
            />
          ))}
        </TileRow>
      )}
      <ForecastCard deck={deck} />
      <UnansweredCards deck={deck} />
    </>
  );
}

export function SummaryActions({ onStudyAhead }: { onStudyAhead: () => void }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <>
      <Button label="Study ahead" onPress={onStudyAhead} />
      <Button
        label="Back to Home"
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );
}
