import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False in the background, and on iOS also during a call or under a system dialog. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setIsForeground(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  return isForeground;
}
