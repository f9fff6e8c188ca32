import { useEffect, useState } from 'react';

import type { RecognizerAvailability } from '@/services/recognizer/recognizer';

import { useAppContext } from './app-context';
import { useIsForeground } from './use-is-foreground';

export interface SpeechAvailability {
  /** Null until the first check ends. */
  availability: RecognizerAvailability | null;
  downloadLanguage: () => Promise<void>;
}

/** Checks again on each return to the app, since the user may have changed a system setting. */
export function useSpeechAvailability(): SpeechAvailability {
  const { recognizer } = useAppContext().services;
  const isForeground = useIsForeground();
  const [availability, setAvailability] = useState<RecognizerAvailability | null>(null);

  useEffect(() => {
    if (isForeground) {
      void recognizer.getAvailability().then(setAvailability);
    }
  }, [isForeground, recognizer]);

  async function downloadLanguage(): Promise<void> {
    await recognizer.downloadLanguage();
    setAvailability(await recognizer.getAvailability());
  }

  return { availability, downloadLanguage };
}
