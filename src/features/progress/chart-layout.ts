import type { Interview } from '@/domain/interview/interview';
import { sizes } from '@/theme/layout';
import { fonts } from '@/theme/typography';

export const AXIS_WIDTH = 40;
export const CHART_HEIGHT = 186;
export const CHART_LABEL_FONT = { fontFamily: fonts.extraBold, fontSize: 12 };
const PLOT_TOP = 26;
const PLOT_BOTTOM = 156;

export function getPointCapacity(chartWidth: number): number {
  return Math.floor((chartWidth - AXIS_WIDTH) / sizes.touchTarget);
}

export function getScoreRatio({ correctCount, askedCount }: Interview): number {
  return correctCount / askedCount;
}

export function getScoreY(scoreRatio: number): number {
  return PLOT_BOTTOM - scoreRatio * (PLOT_BOTTOM - PLOT_TOP);
}

export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}
