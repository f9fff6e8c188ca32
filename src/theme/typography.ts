import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import type { TextStyle } from 'react-native';

import { colors } from './colors';

export const FONT_FILES = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold };

// Android replaces a runtime font with the system font when `fontWeight` is set, so each weight is
// its own family.
export const fonts = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_FILES>;

/** Layouts hold up to this system text size. */
export const MAX_FONT_SCALE = 2;

/** For labels in columns that cannot wrap: tabs, chart axes and calendar days. */
export const MAX_COLUMN_FONT_SCALE = 1.2;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40, color: colors.text },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 35, color: colors.text },
  heading: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, color: colors.text },
  question: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 27, color: colors.text },
  subheading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, color: colors.text },
  transcript: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, color: colors.text },
  answer: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26, color: colors.text },
  rowTitle: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23, color: colors.text },
  strong: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22, color: colors.text },
  listItem: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, color: colors.text },
  lead: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 25, color: colors.secondaryText },
  body: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, color: colors.secondaryText },
  link: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20, color: colors.primary },
  notice: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20, color: colors.text },
  caption: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19, color: colors.caption },
  label: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19, color: colors.caption },
  pill: { fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 18, color: colors.caption },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.caption,
  },
  button: {
    fontFamily: fonts.extraBold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.primary,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
