import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { useAppNavigation } from './use-app-navigation';

/**
 * Like `useStore`, but a change re-renders the caller only once its screen has focus. Hidden screens
 * stay mounted, so without this every grade in Study would also render the tabs beneath it.
 */
export function useFocusedStore<State, Slice>(
  store: StoreApi<State>,
  selector: (state: State) => Slice,
): Slice {
  const navigation = useAppNavigation();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
