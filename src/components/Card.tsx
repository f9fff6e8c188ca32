import type { ReactNode } from 'react';

import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';

import { RaisedSurface } from './RaisedSurface';

const VARIANT_COLORS = {
  plain: { face: colors.card, outline: colors.outline, edge: colors.outline },
  active: { face: colors.card, outline: colors.primary, edge: colors.primary },
  selected: { face: colors.selected, outline: colors.primary, edge: colors.primary },
  hint: { face: colors.hint, outline: colors.hintOutline, edge: colors.hintOutline },
};

const PADDING_STYLES = {
  normal: { padding: spacing.lg - 2, gap: spacing.md },
  small: { padding: spacing.md, gap: spacing.xs },
  /** For rows that have their own vertical padding. */
  rows: { paddingHorizontal: spacing.lg - 2 },
  none: { overflow: 'hidden' },
} as const;

interface CardProps {
  variant?: keyof typeof VARIANT_COLORS;
  padding?: keyof typeof PADDING_STYLES;
  isLarge?: boolean;
  isPressed?: boolean;
  fillsHeight?: boolean;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  padding = 'normal',
  isLarge,
  ...surfaceProps
}: CardProps): ReactNode {
  return (
    <RaisedSurface
      surfaceColors={VARIANT_COLORS[variant]}
      borderRadius={isLarge ? radius.banner : radius.card}
      faceStyle={PADDING_STYLES[padding]}
      {...surfaceProps}
    />
  );
}
