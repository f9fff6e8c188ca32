import { getFullInterviewAccess } from '@/domain/billing/entitlement';
import type { InterviewKind } from '@/domain/interview/interview';

import { useEntitlementStore, useModeSheetStore } from './app-context';
import { useAppNavigation } from './use-app-navigation';

/** The way into a round: it opens the mode sheet, or the Paywall for a locked full interview. */
export function useRequestRound(): (kind: InterviewKind) => void {
  const navigation = useAppNavigation();
  const access = useEntitlementStore((state) => getFullInterviewAccess(state.entitlement));
  const openSheet = useModeSheetStore((state) => state.openSheet);

  return (kind) => {
    if (kind === 'full' && access === 'locked') {
      navigation.navigate('Paywall', { startsInterview: true });
    } else {
      openSheet(kind);
    }
  };
}
