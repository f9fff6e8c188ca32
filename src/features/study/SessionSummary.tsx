import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { GradeTile } from '@/components/GradeTile';
import { Mascot } from '@/components/Mascot';
import { Stack } from '@/components/Stack';
import { TileRow } from '@/components/TileRow';
import { GRADES } from '@/domain/scheduling/card-state';
import type { Deck } from '@/domain/scheduling/deck';
import type { SessionState } from '@/domain/scheduling/session-reducer';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompact } from '@/hooks/use-is-compact';
import { formatCount } from '@/lib/format';

import { ForecastCard } from './ForecastCard';
import { UnansweredCards } from './UnansweredCards';

function formatSessionTotals({ reviews, startedAt }: SessionState): string {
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
        <Mascot pose="success" size={isCompact ? 80 : 150} />
        <AppText role="heading" variant="title" isCentered>
          All caught up
        </AppText>
        <AppText isCentered>{formatSessionTotals(session)}</AppText>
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
