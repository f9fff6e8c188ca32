import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on a short screen, where artwork shrinks so that the content stays in view. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
