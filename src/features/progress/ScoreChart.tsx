import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Control } from '@/components/Control';
import { Row } from '@/components/Row';
import { PASS_RATIO, type Interview } from '@/domain/interview/interview';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { AXIS_WIDTH, CHART_HEIGHT, formatPercent, getScoreRatio } from './chart-layout';
import { ChartGrid } from './ChartGrid';
import { ScoreLine } from './ScoreLine';

interface ScoreChartProps {
  /** Finished rounds of one kind, oldest first. */
  interviews: Interview[];
  width: number;
}

/** Each point is a button whose label states its date and score, which is the chart's text alternative. */
export function ScoreChart({ interviews, width }: ScoreChartProps): ReactNode {
  const navigation = useAppNavigation();
  const hasPassLine = interviews[0]?.kind === 'full';
  const dateLabels = interviews.map((interview) => format(interview.startedAt, 'MMM d'));

  return (
    <>
      <View style={styles.chart}>
        <ChartGrid width={width} hasPassLine={hasPassLine} />
        <ScoreLine interviews={interviews} plotWidth={width - AXIS_WIDTH} />
        {interviews.map((interview, index) => (
          <Control
            key={interview.id}
            label={`Score on ${dateLabels[index]}: ${formatPercent(getScoreRatio(interview))}`}
            onPress={() => navigation.navigate('Results', { interviewId: interview.id })}
            style={styles.column}
          >
            <AppText variant="pill" maxFontSizeMultiplier={1}>
              {dateLabels[index]}
            </AppText>
          </Control>
        ))}
      </View>
      <Row justify="space-between" wraps>
        <AppText variant="caption">Tap a point for details.</AppText>
        {hasPassLine && (
          <AppText variant="pill" color={tones.success.text}>
            - - - Pass {formatPercent(PASS_RATIO)}
          </AppText>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    height: CHART_HEIGHT,
    paddingLeft: AXIS_WIDTH,
    marginBottom: spacing.sm,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
