import { hex as getContrastRatio } from 'wcag-contrast';

import { BANNER_GRADIENT, BUTTON_COLORS, colors, GRADE_TONES, tones } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const SURFACES = [colors.background, colors.card, colors.selected, colors.hint];
const TEXT_COLORS = [
  colors.text,
  colors.secondaryText,
  colors.caption,
  colors.primary,
  colors.danger,
];
const ALL_TONES = [...Object.values(GRADE_TONES), ...Object.values(tones)];
const NOTICE_TONES = [tones.primary, tones.success, tones.warning, tones.error];

describe('contrast of text on its background', () => {
  it.each([
    ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text) => ['text', text, surface])),
    ...[colors.card, colors.hint].map((surface) => [
      'optional words',
      colors.optionalText,
      surface,
    ]),
    ...ALL_TONES.map(({ text, tint }) => ['pill', text, tint]),
    ...Object.values(GRADE_TONES).map(({ text }) => ['selected filter', colors.onPrimary, text]),
    ...NOTICE_TONES.map(({ tint }) => ['link in a notice', colors.primary, tint]),
    ...Object.values(BUTTON_COLORS).map(({ text, face }) => ['button', text, face]),
    ...BANNER_GRADIENT.map((stopColor) => ['banner', colors.onPrimary, stopColor]),
  ])('is at least 4.5 for %s: %s on %s', (_usage, textColor, backgroundColor) => {
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
