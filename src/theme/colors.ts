import type { CardStatus } from '@/domain/scheduling/deck';

export const colors = {
  primary: '#3D56D6',
  primaryEdge: '#2B3A8F',
  primaryMuted: '#BAC5F7',
  primaryTint: '#E4E9FF',
  selected: '#EEF1FF',
  onPrimary: '#FFFFFF',
  bannerHighlight: 'rgba(255, 255, 255, 0.16)',

  background: '#F7F7FA',
  card: '#FFFFFF',
  transparentCard: 'rgba(255, 255, 255, 0)',
  outline: '#E5E5EA',
  controlOutline: '#DCDCE4',
  divider: '#EFEFF4',
  hint: '#FFF9E0',
  hintOutline: '#F5DE8A',
  backdrop: 'rgba(30, 30, 40, 0.5)',

  text: '#1E1E28',
  secondaryText: '#4B4B5A',
  caption: '#5E5E70',
  optionalText: '#707083',
  icon: '#8A8A9C',
  danger: '#B3261E',
  dangerEdge: '#7F1B15',
} as const;

export const BUTTON_COLORS = {
  primary: {
    face: colors.primary,
    outline: colors.primary,
    edge: colors.primaryEdge,
    text: colors.onPrimary,
  },
  secondary: {
    face: colors.card,
    outline: colors.controlOutline,
    edge: colors.controlOutline,
    text: colors.primary,
  },
  inverse: {
    face: colors.card,
    outline: colors.card,
    edge: colors.primaryMuted,
    text: colors.primaryEdge,
  },
  danger: {
    face: colors.danger,
    outline: colors.danger,
    edge: colors.dangerEdge,
    text: colors.onPrimary,
  },
  disabled: {
    face: colors.outline,
    outline: colors.outline,
    edge: colors.controlOutline,
    text: colors.caption,
  },
};

export const BANNER_GRADIENT = ['#4C66E4', colors.primary, colors.primaryEdge] as const;

/** `text` is readable on `tint`; `fill` is for bars, dots and outlines. */
export interface Tone {
  fill: string;
  tint: string;
  text: string;
}

/** The only definition of the grade colours. Verdicts use them too. */
export const GRADE_TONES: Record<CardStatus, Tone & { label: string }> = {
  again: { label: 'Again', fill: '#EA4335', tint: '#FFE6E4', text: '#B3261E' },
  hard: { label: 'Hard', fill: '#FF9B00', tint: '#FFF0DC', text: '#8A4F00' },
  good: { label: 'Good', fill: '#58CC02', tint: '#E6F8D4', text: '#2F6B00' },
  easy: { label: 'Easy', fill: '#1CB0F6', tint: '#DDF4FF', text: '#07669B' },
  new: {
    label: 'New',
    fill: colors.controlOutline,
    tint: colors.divider,
    text: colors.secondaryText,
  },
};

export const tones = {
  primary: { fill: colors.primary, tint: colors.primaryTint, text: colors.primaryEdge },
  solid: { fill: colors.primaryEdge, tint: colors.primary, text: colors.onPrimary },
  banner: { fill: colors.onPrimary, tint: colors.primaryEdge, text: colors.onPrimary },
  plain: { fill: colors.outline, tint: colors.card, text: colors.secondaryText },

  neutral: GRADE_TONES.new,
  success: GRADE_TONES.good,
  warning: GRADE_TONES.hard,
  error: GRADE_TONES.again,
} satisfies Record<string, Tone>;
