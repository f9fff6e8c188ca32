import { useWindowDimensions } from 'react-native';

import { useFontScale } from './use-font-scale';

const NARROW_WIDTH = 360;

/** True on a narrow screen or with large text, where a row has little room for artwork. */
export function useIsNarrow(): boolean {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return width / fontScale < NARROW_WIDTH;
}
