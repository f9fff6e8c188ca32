import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useInterviewStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

interface LeaveGuard {
  isConfirming: boolean;
  cancelLeave: () => void;
  confirmLeave: () => void;
}

/** Holds back Close and Android back until the user confirms. */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const abandonOpenInterviews = useInterviewStore((state) => state.abandonOpenInterviews);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return {
    isConfirming: isEnabled && blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      if (blockedAction) {
        setBlockedAction(null);
        abandonOpenInterviews();
        navigation.dispatch(blockedAction);
      }
    },
  };
}
