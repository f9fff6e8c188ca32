import { meanBy, range } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import Svg, { Polyline, Rect } from 'react-native-svg';

import type { Interview } from '@/domain/interview/interview';
import { colors } from '@/theme/colors';

import { getScoreRatio } from './chart-layout';

const HEIGHT = 32;
const INSET = 4;
const MAX_POINT_COUNT = 30;
const MIN_MARKER_WIDTH = 8;

interface TrendOverviewProps {
  /** Newest first. */
  interviews: Interview[];
  /** The index of the newest round on the chart. */
  offset: number;
  pageSize: number;
  width: number;
}

/** The mean scores of equal groups of rounds, oldest first. */
function listGroupMeans(interviews: Interview[]): number[] {
  const groupCount = Math.min(MAX_POINT_COUNT, interviews.length);
  const getBoundary = (groupIndex: number): number =>
    Math.round((groupIndex * interviews.length) / groupCount);
  return range(groupCount)
    .map((index) =>
      meanBy(interviews.slice(getBoundary(index), getBoundary(index + 1)), getScoreRatio),
    )
    .reverse();
}

/** The trend of the whole history, with a marker on the part that the chart shows. */
export function TrendOverview({
  interviews,
  offset,
  pageSize,
  width,
}: TrendOverviewProps): ReactNode {
  const means = useMemo(() => listGroupMeans(interviews), [interviews]);
  const points = means.map((mean, index) => [
    ((index + 0.5) * width) / means.length,
    INSET + (1 - mean) * (HEIGHT - 2 * INSET),
  ]);
  const markerWidth = Math.max(MIN_MARKER_WIDTH, (width * pageSize) / interviews.length);
  const markerX = (width - markerWidth) * (1 - offset / (interviews.length - pageSize));

  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Rect width={width} height={HEIGHT} rx={INSET} fill={colors.background} />
      <Rect x={markerX} width={markerWidth} height={HEIGHT} rx={INSET} fill={colors.primaryMuted} />
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
