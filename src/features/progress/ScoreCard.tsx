import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { Interview, InterviewKind } from '@/domain/interview/interview';
import type { InterviewHistory } from '@/domain/interview/interview-history';

import { getPointCapacity, useChartWidth } from './chart-layout';
import { ScoreChart } from './ScoreChart';

const KINDS = ['full', 'quick'] as const;
const KIND_LABELS = { full: 'Full', quick: 'Quick' };

/** A page holds as many rounds as have room for a full-size touch target. `interviews` is newest first. */
function PagedScoreChart({ interviews }: { interviews: Interview[] }): ReactNode {
  const width = useChartWidth();
  const pageSize = getPointCapacity(width);
  const maxOffset = Math.max(0, interviews.length - pageSize);
  const [requestedOffset, setOffset] = useState(0);
  const offset = clamp(requestedOffset, 0, maxOffset);
  const lastNumber = interviews.length - offset;

  return (
    <View>
      <ScoreChart
        key={lastNumber}
        interviews={interviews.slice(offset, offset + pageSize).reverse()}
        width={width}
      />
      {maxOffset > 0 && (
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            label="Earlier scores"
            isRepeatable
            isDisabled={offset === maxOffset}
            onPress={() => setOffset(offset + pageSize)}
          />
          <AppText variant="caption" isCentered>
            Rounds {lastNumber - pageSize + 1}–{lastNumber} of {interviews.length}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Later scores"
            isRepeatable
            isDisabled={offset === 0}
            onPress={() => setOffset(offset - pageSize)}
          />
        </Row>
      )}
    </View>
  );
}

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
