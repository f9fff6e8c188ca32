import { Fragment, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Polygon, Polyline, Text } from 'react-native-svg';

import { PASS_RATIO, type Interview } from '@/domain/interview/interview';
import { colors } from '@/theme/colors';

import {
  AXIS_WIDTH,
  CHART_HEIGHT,
  CHART_LABEL_FONT,
  formatPercent,
  getScoreRatio,
  getScoreY,
} from './chart-layout';

const DRAW_DURATION_MS = 700;

interface ScoreLineProps {
  /** Oldest first. */
  interviews: Interview[];
  plotWidth: number;
}

/** The label of a point just under the pass line goes below it, clear of that line. */
function getLabelOffset(scoreRatio: number): number {
  return scoreRatio < PASS_RATIO && scoreRatio > PASS_RATIO / 2 ? 22 : -13;
}

/** Rounds are evenly spaced, so that several on one day do not overlap. The line draws in from the left. */
export function ScoreLine({ interviews, plotWidth }: ScoreLineProps): ReactNode {
  const drawnRatio = useSharedValue(0);
  const clipStyle = useAnimatedStyle(() => ({ width: drawnRatio.get() * plotWidth }));

  useEffect(() => {
    drawnRatio.set(withTiming(1, { duration: DRAW_DURATION_MS }));
  }, [drawnRatio]);

  const columnWidth = plotWidth / interviews.length;
  const points = interviews.map((interview, index) => ({
    id: interview.id,
    scoreRatio: getScoreRatio(interview),
    x: (index + 0.5) * columnWidth,
    y: getScoreY(getScoreRatio(interview)),
    isHollow: interview.kind === 'full' && interview.status === 'failed',
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${columnWidth / 2},${getScoreY(0)} ${linePoints} ${plotWidth - columnWidth / 2},${getScoreY(0)}`;

  return (
    <Animated.View style={[styles.clip, clipStyle]} aria-hidden>
      <Svg width={plotWidth} height={CHART_HEIGHT}>
        <Polygon points={areaPoints} fill={colors.primary} fillOpacity={0.1} />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
        {points.map(({ id, scoreRatio, x, y, isHollow }) => (
          <Fragment key={id}>
            <Circle
              cx={x}
              cy={y}
              r={5.5}
              fill={isHollow ? colors.card : colors.primary}
              stroke={colors.primary}
              strokeWidth={3}
            />
            <Text
              x={x}
              y={y + getLabelOffset(scoreRatio)}
              textAnchor="middle"
              fill={colors.primaryEdge}
              {...CHART_LABEL_FONT}
            >
              {formatPercent(scoreRatio)}
            </Text>
          </Fragment>
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, left: AXIS_WIDTH, overflow: 'hidden' },
});
