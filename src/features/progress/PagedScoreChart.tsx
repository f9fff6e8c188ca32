import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { Interview } from '@/domain/interview/interview';
import { useContentWidth } from '@/hooks/use-content-width';
import { sizes, spacing } from '@/theme/layout';

import { getPointCapacity } from './chart-layout';
import { ScoreChart } from './ScoreChart';
import { TrendOverview } from './TrendOverview';

const CARD_INSET = sizes.outline + spacing.md;

/** A page holds as many rounds as have room for a full touch target. `interviews` is newest first. */
export function PagedScoreChart({ interviews }: { interviews: Interview[] }): ReactNode {
  const width = useContentWidth() - 2 * CARD_INSET;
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
        <>
          <Row gap="xs">
            <IconButton
              icon="chevron-back"
              label="Earlier scores"
              isRepeatable
              isDisabled={offset === maxOffset}
              onPress={() => setOffset(offset + pageSize)}
            />
            <TrendOverview
              interviews={interviews}
              offset={offset}
              pageSize={pageSize}
              width={width - 2 * (sizes.touchTarget + spacing.xs)}
            />
            <IconButton
              icon="chevron-forward"
              label="Later scores"
              isRepeatable
              isDisabled={offset === 0}
              onPress={() => setOffset(offset - pageSize)}
            />
          </Row>
          <AppText variant="caption" isCentered>
            Rounds {lastNumber - pageSize + 1}–{lastNumber} of {interviews.length}
          </AppText>
        </>
      )}
    </View>
  );
}
