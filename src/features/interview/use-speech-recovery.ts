import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from '@/hooks/app-context';

import type { RoundController } from './round-controller';

/** Returns to speech when the user comes back from the system settings with the cause removed. */
export function useSpeechRecovery(
  { round, dispatch }: RoundController,
  isForeground: boolean,
): void {
  const { recognizer } = useAppContext().services;

  const recoverSpeech = useEffectEvent(async () => {
    const isBlocked =
      round.typingReason === 'permissionDenied' || round.typingReason === 'unavailable';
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
