import type { InterviewKind } from '@/domain/interview/interview';

import { useModeSheetStore } from './app-context';
import { useAppNavigation } from './use-app-navigation';
import { useFullInterviewAccess } from './use-full-interview-access';

/** The way into a round: it opens the mode sheet, or the Paywall for a locked full interview. */
export function useRequestRound(): (kind: InterviewKind) => void {
  const navigation = useAppNavigation();
  const access = useFullInterviewAccess();
  const openSheet = useModeSheetStore((state) => state.openSheet);

  return (kind) => {
    if (kind === 'full' && access === 'locked') {
      navigation.navigate('Paywall', { startsInterview: true });
    } else {
      openSheet(kind);
    }
  };
}
