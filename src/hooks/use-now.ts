import { useAppContext } from './app-context';
import { useFocusedStore } from './use-focused-store';

/** The time to render with. It changes each minute and with each grade. */
export function useNow(): number {
  return useFocusedStore(useAppContext().stores.time, (state) => state.now);
}
