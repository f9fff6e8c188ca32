import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a narrow screen or with large text, where a row has little room for artwork. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < NARROW_WIDTH;
}
