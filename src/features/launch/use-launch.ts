import { useCallback, useEffect, useState } from 'react';

import type { AppContextValue } from '@/hooks/app-context';
import { createAudioSessionController } from '@/services/audio/audio-session-controller';
import type { Services } from '@/services/services';
import { NewerFormatError } from '@/stores/persistence/format-version';
import { loadStores } from '@/stores/stores';

export type LoadErrorReason = 'readFailed' | 'newerFormat';

type Launch =
  | { status: 'loading' }
  | { status: LoadErrorReason }
  | { status: 'loaded'; context: AppContextValue };

async function launchApp(services: Services): Promise<Launch> {
  try {
    const stores = await loadStores(services);
    const audioSession = createAudioSessionController(services, (detail) =>
      stores.diagnostics.getState().recordEvent('audioFail', detail),
    );
    return { status: 'loaded', context: { services, stores, audioSession } };
  } catch (error) {
    return { status: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed' };
  }
}

export function useLaunch(services: Services): { launch: Launch; retryLaunch: () => void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const startLaunch = useCallback(() => void launchApp(services).then(setLaunch), [services]);

  useEffect(startLaunch, [startLaunch]);

  return { launch, retryLaunch: startLaunch };
}
