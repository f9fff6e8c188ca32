import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { GradePill } from '@/components/GradePill';
import { Row } from '@/components/Row';
import type { DeckEntry } from '@/domain/scheduling/deck';
import { isExtraPractice } from '@/domain/scheduling/review-card';
import { useNow } from '@/hooks/use-now';

/** For the official headings that do not fit on one line. */
const SHORT_TOPICS: Record<string, string> = {
  'Principles of American Democracy': 'Principles of democracy',
  'Principles of American Government': 'Principles of government',
  'Recent American History and Other Important Historical Information': 'Recent history',
};

export function CardHeader({ entry }: { entry: DeckEntry }): ReactNode {
  const now = useNow();
  const { number, topic } = entry.question;
  const isExtra = entry.card !== null && isExtraPractice(entry.card, now);

  return (
    <Row justify="space-between">
      <AppText variant="overline">
        {number} · {isExtra ? 'Extra practice' : (SHORT_TOPICS[topic] ?? topic)}
      </AppText>
      <GradePill entry={entry} />
    </Row>
  );
}
