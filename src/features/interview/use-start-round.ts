import { useState } from 'react';

import { getFullInterviewAccess } from '@/domain/billing/entitlement';
import type { InterviewKind } from '@/domain/interview/interview';
import type { TypingReason } from '@/domain/interview/round-state';
import type { SpokenMode } from '@/domain/settings/settings';
import { useAppContext } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTestVersion } from '@/hooks/use-test-version';
import type { Recognizer } from '@/services/recognizer/recognizer';

/** Asks for the microphone where needed. Resolves to null when the app can listen. */
async function findTypingReason(
  recognizer: Recognizer,
  spokenMode: SpokenMode,
): Promise<TypingReason | null> {
  if (spokenMode === 'typed') {
    return 'userChoice';
  }
  let availability = await recognizer.getAvailability();
  // Android reports a dismissed prompt as denied. After a real denial, the request shows nothing.
  if (availability === 'permissionRequired' || availability === 'permissionDenied') {
    availability = await recognizer.requestPermission();
  }
  if (availability === 'available') {
    return null;
  }
  return availability === 'permissionDenied' ? 'permissionDenied' : 'unavailable';
}

interface RoundStarter {
  isStarting: boolean;
  startRound: (spokenMode: SpokenMode) => Promise<void>;
}

export function useStartRound(kind: InterviewKind): RoundStarter {
  const navigation = useAppNavigation();
  const { services, stores } = useAppContext();
  const testVersion = useTestVersion();
  const [isStarting, setIsStarting] = useState(false);

  async function startRound(spokenMode: SpokenMode): Promise<void> {
    setIsStarting(true);
    const typingReason = await findTypingReason(services.recognizer, spokenMode);
    const { requestedKind, closeSheet } = stores.modeSheet.getState();
    if (requestedKind !== kind) {
      // The user closed the sheet during the check.
      return;
    }
    closeSheet();
    const { entitlement } = stores.entitlement.getState();
    if (kind === 'full' && getFullInterviewAccess(entitlement) === 'locked') {
      // A refund arrived while the sheet was open.
      navigation.navigate('Paywall', { startsInterview: true });
      return;
    }
    stores.settings.getState().updateSettings({ spokenMode });
    const interview = stores.interview.getState().startInterview(kind, testVersion);
    // Leaving the round returns to the tabs, not to the Paywall or the invitation.
    navigation.navigate('Tabs', undefined, { pop: true });
    navigation.navigate('Interview', { interview, spokenMode, typingReason });
  }

  return { isStarting, startRound };
}
