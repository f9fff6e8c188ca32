import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';

import { PASS_RATIO } from '@/domain/interview/interview';
import { colors, tones } from '@/theme/colors';

import {
  AXIS_WIDTH,
  CHART_HEIGHT,
  CHART_LABEL_FONT,
  formatPercent,
  getScoreY,
} from './chart-layout';

const GRID_RATIOS = [0, 0.5, 1];

interface ChartGridProps {
  width: number;
  hasPassLine: boolean;
}

export function ChartGrid({ width, hasPassLine }: ChartGridProps): ReactNode {
  const passY = getScoreY(PASS_RATIO);

  return (
    <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill} aria-hidden>
      {GRID_RATIOS.map((ratio) => (
        <Fragment key={ratio}>
          <Line
            x1={AXIS_WIDTH}
            x2={width}
            y1={getScoreY(ratio)}
            y2={getScoreY(ratio)}
            stroke={colors.divider}
            strokeWidth={2}
          />
          <Text
            x={AXIS_WIDTH - 6}
            y={getScoreY(ratio) + 4}
            textAnchor="end"
            fill={colors.caption}
            {...CHART_LABEL_FONT}
          >
            {formatPercent(ratio)}
          </Text>
        </Fragment>
      ))}
      {hasPassLine && (
        <Line
          x1={AXIS_WIDTH}
          x2={width}
          y1={passY}
          y2={passY}
          stroke={tones.success.text}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      )}
    </Svg>
  );
}
