export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The distance within which Android counts two taps as a double tap. */
const DOUBLE_TAP_DISTANCE = 100;

interface Tap {
  at: number;
  x: number;
  y: number;
}

/** Returns false for the second tap of a double tap. */
export type DoubleTapFilter = (tap: Tap) => boolean;

export function createDoubleTapFilter(): DoubleTapFilter {
  let lastTap: Tap = { at: -Infinity, x: 0, y: 0 };

  return (tap) => {
    const isSoon = Math.abs(tap.at - lastTap.at) < DOUBLE_TAP_TIMEOUT_MS;
    const isFar = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) > DOUBLE_TAP_DISTANCE;
    if (isSoon && !isFar) {
      return false;
    }
    lastTap = tap;
    return true;
  };
}
