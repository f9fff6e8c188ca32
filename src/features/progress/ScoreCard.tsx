import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FilterChip } from '@/components/FilterChip';
import { Row } from '@/components/Row';
import type { InterviewKind } from '@/domain/interview/interview';
import type { InterviewHistory } from '@/domain/interview/interview-history';

import { PagedScoreChart } from './PagedScoreChart';

const KINDS = ['full', 'quick'] as const;
const KIND_LABELS = { full: 'Full', quick: 'Quick' };

export function ScoreCard({ finished }: Pick<InterviewHistory, 'finished'>): ReactNode {
  const [selectedKind, setSelectedKind] = useState<InterviewKind>('full');
  const availableKinds = KINDS.filter((candidate) => finished[candidate].length > 0);
  const kind = availableKinds.includes(selectedKind) ? selectedKind : availableKinds[0];
  if (kind === undefined) {
    return null;
  }

  return (
    <Card padding="small">
      <Row justify="space-between" wraps>
        <AppText role="heading" variant="rowTitle">
          Scores over time
        </AppText>
        {availableKinds.length > 1 ? (
          <Row gap="xs" role="radiogroup">
            {availableKinds.map((candidate) => (
              <FilterChip
                key={candidate}
                label={KIND_LABELS[candidate]}
                isSelected={candidate === kind}
                onPress={() => setSelectedKind(candidate)}
              />
            ))}
          </Row>
        ) : (
          kind === 'quick' && <AppText variant="caption">Quick practice</AppText>
        )}
      </Row>
      <PagedScoreChart key={kind} interviews={finished[kind]} />
    </Card>
  );
}
