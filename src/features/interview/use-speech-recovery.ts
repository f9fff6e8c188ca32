import { useEffect, useEffectEvent } from 'react';

import type { TypingReason } from '@/domain/interview/round-state';
import { useAppContext } from '@/hooks/app-context';

import type { RoundController } from './round-controller';

const SYSTEM_SETTING_REASONS: (TypingReason | null)[] = [
  'permissionDenied',
  'dictationDisabled',
  'unavailable',
];

/** Returns to speech when the user comes back from the system settings with the cause removed. */
export function useSpeechRecovery(
  { round, dispatch }: RoundController,
  isForeground: boolean,
): void {
  const { recognizer } = useAppContext().services;

  const recoverSpeech = useEffectEvent(async () => {
    const isBlocked = SYSTEM_SETTING_REASONS.includes(round.typingReason);
    if (isBlocked && (await recognizer.getAvailability()) === 'available') {
      dispatch({ type: 'speechRequested' });
    }
  });

  useEffect(() => {
    if (isForeground) {
      void recoverSpeech();
    }
  }, [isForeground]);
}
