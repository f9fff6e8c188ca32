import { range } from 'es-toolkit';

import { launchStores, relaunchStores } from '@test/launch-stores';
import type { FakeStoreServices } from '@test/store-services';

async function readStoredEvents(services: FakeStoreServices) {
  return (await relaunchStores(services)).diagnostics.getState().events;
}

describe('the diagnostics store', () => {
  it('records an event by default', async () => {
    const { services, stores } = await launchStores();

    stores.diagnostics.getState().recordEvent('lookupFail', 'timeout');

    expect(await readStoredEvents(services)).toEqual([
      {
        id: expect.any(String),
        at: Date.parse('2027-01-09T10:00'),
        kind: 'lookupFail',
        detail: 'timeout',
      },
    ]);
  });

  it('records only while the switch is on', async () => {
    const { services, stores } = await launchStores();

    stores.settings.getState().updateSettings({ diagnosticsEnabled: false });
    stores.diagnostics.getState().recordEvent('audioFail', 'while off');
    stores.settings.getState().updateSettings({ diagnosticsEnabled: true });
    stores.diagnostics.getState().recordEvent('audioFail', 'while on');

    expect(await readStoredEvents(services)).toMatchObject([{ detail: 'while on' }]);
  });

  it('keeps the newest 200 events, newest first', async () => {
    const { services, stores } = await launchStores();

    for (const eventNumber of range(1, 206)) {
      stores.diagnostics.getState().recordEvent('videoStall', `event ${eventNumber}`);
    }

    const details = (await readStoredEvents(services)).map((event) => event.detail);
    expect([details.length, details[0], details.at(-1)]).toEqual([200, 'event 205', 'event 6']);
  });

  it('clears the stored events', async () => {
    const { services, stores } = await launchStores();
    stores.diagnostics.getState().recordEvent('lookupFail', 'timeout');
    await stores.flushWrites();

    stores.diagnostics.getState().clearEvents();

    expect(await readStoredEvents(services)).toEqual([]);
  });
});
