import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/layout';

/** The width of a screen's content column. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * spacing.lg, sizes.maxContentWidth);
}
