export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { button: 14, card: 18, banner: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  mainButton: 54,
  gradeButton: 68,
  maxContentWidth: 600,
  outline: 2,
  bottomEdge: 4,
} as const;

/** Centres content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;
