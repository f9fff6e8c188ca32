import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/layout';

export const AXIS_WIDTH = 40;
export const PLOT_TOP = 12;
export const PLOT_BOTTOM = 152;
export const CHART_HEIGHT = 182;

/** The inner width of a small-padded card on a screen. */
export function useChartWidth(): number {
  const cardWidth = Math.min(useWindowDimensions().width - 2 * spacing.lg, sizes.maxContentWidth);
  return cardWidth - 2 * (sizes.outline + spacing.md);
}

export function getPointCapacity(chartWidth: number): number {
  return Math.floor((chartWidth - AXIS_WIDTH) / sizes.touchTarget);
}

/** `ratio` is a score from 0 to 1. */
export function getScoreY(ratio: number): number {
  return PLOT_BOTTOM - ratio * (PLOT_BOTTOM - PLOT_TOP);
}
