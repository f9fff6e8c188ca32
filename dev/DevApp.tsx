import { useEffect, useState, type ReactNode } from 'react';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { createFakeRecognizer } from '@test/fake-recognizer';

import { createDevControls, type DevControls } from './dev-controls';
import { createDevServices } from './dev-services';
import { devSettingsStore } from './dev-settings';
import { createFakeRandom } from './fakes/fake-random';
import { DevPanel } from './panel/DevPanel';

export function DevApp(): ReactNode {
  const [setup, setSetup] = useState<{ services: Services; controls: DevControls } | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    async function setUpServices(): Promise<void> {
      await devSettingsStore.persist.rehydrate();
      const fakeRecognizer = createFakeRecognizer();
      const fakeRandom = createFakeRandom(Math.random);
      const services = { ...(await createDevServices(fakeRecognizer)), random: fakeRandom.random };
      const controls = createDevControls(services, fakeRecognizer, fakeRandom, () =>
        setLaunchCount((count) => count + 1),
      );
      // The Chromium flows use the same controls as the panel.
      Object.assign(globalThis, { devControls: controls });
      setSetup({ services, controls });
    }
    void setUpServices();
  }, []);

  return (
    setup && (
      <>
        <App key={launchCount} services={setup.services} />
        <DevPanel controls={setup.controls} />
      </>
    )
  );
}
