export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { button: 14, card: 18, banner: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  mainButton: 54,
  maxContentWidth: 600,
  outline: 2,
  bottomEdge: 4,
} as const;

/**
 * Fills the free width of a wrapping row. It must not shrink: Yoga gives the only child that both
 * grows and shrinks a basis of 0, and the row then never wraps.
 */
export const WRAPPING_FILL = { flexGrow: 1, flexShrink: 0, maxWidth: '100%' } as const;

/** Centres content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;
