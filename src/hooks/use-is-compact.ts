import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on a short screen or with large text, where artwork shrinks to keep the content in view. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < COMPACT_HEIGHT;
}
