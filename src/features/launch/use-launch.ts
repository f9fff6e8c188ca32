import { useEffect, useState } from 'react';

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
  const isLoading = launch.status === 'loading';

  // Loading follows the status, so that two taps on Retry cannot open storage twice.
  useEffect(() => {
    if (isLoading) {
      void launchApp(services).then(setLaunch);
    }
  }, [isLoading, services]);

  return { launch, retryLaunch: () => setLaunch({ status: 'loading' }) };
}
