import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-font-scale';

const COMPACT_HEIGHT = 700;

/** True on a short screen or with large text, where artwork shrinks to keep the content in view. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return height / fontScale < COMPACT_HEIGHT;
}
