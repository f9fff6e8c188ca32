import { requireOptionalNativeModule } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Opens the panel from the dev client's menu, or with F2 in the browser preview. */
export function usePanelShortcut(setIsOpen: (isOpen: boolean) => void): void {
  useEffect(() => {
    if (requireOptionalNativeModule('ExpoDevMenu')) {
      void registerDevMenuItems([
        { name: 'Dev panel', callback: () => setIsOpen(true), shouldCollapse: true },
      ]);
    }
    if (Platform.OS !== 'web') {
      return undefined;
    }

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'F2') {
        setIsOpen(true);
      }
    }

    // A focused text input stops the event from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [setIsOpen]);
}
