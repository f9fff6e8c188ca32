import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/double-tap-filter';

import type { FakeServices } from '../fake-services';
import { advanceTime, launchApp } from '../launch-app';

const TAP_INTERVAL_MS = 100;

/** The labels to tap, from Home. */
const FLOWS: Record<string, (string | RegExp)[]> = {
  Study: ['Start studying', /^Play question$/, 'Reveal answer', /^Good,/, 'Undo', 'Close'],
  Questions: ['Questions', /^1\. What/, 'Back'],
  'a round': [
    /^Quick practice/,
    /^Typed,/,
    'Start practice',
    'Help',
    'I don’t know',
    'Close',
    'Leave',
  ],
  'Progress and Results': ['Progress', 'See all', /^Not passed,/, 'Add gaps to Study', 'Study now'],
  'the lookup': ['Settings', /^Location/, 'Look up', /^State or territory/],
  'the Paywall': [/^Full interview/, 'Restore purchase', 'Buy for $9.99'],
  Settings: [
    'Settings',
    'Diagnostics',
    'About and disclaimer',
    'Back',
    'Delete all data',
    'Delete everything',
  ],
};

/** A tab or a radio button accepts a second tap, which selects it again. */
function isFilteredControl({ type, props }) {
  const isTab = props.accessibilityState?.selected !== undefined;
  return typeof type === 'string' && ['button', 'link', 'switch'].includes(props.role) && !isTab;
}

function listControls() {
  return screen.root.findAll(isFilteredControl);
}

/** Everything that a tap can change. */
function readEffects({ storage, audioPlayer, billing, network }: FakeServices) {
  return {
    controlLabels: listControls().map((control) => control.props.accessibilityLabel),
    storedValues: storage.readValues(),
    soundCount: audioPlayer.sounds.length,
    buyCount: billing.buyCount,
    requestCount: network.requestedPaths.length,
    openedLinkCount: jest.mocked(openURL).mock.calls.length,
  };
}

// The second tap lands on whichever control is under the finger by then, so every one is tried.
it.each(Object.entries(FLOWS))('ignores each second tap in %s', async (_name, labels) => {
  const services = await launchApp({ fullInterviewCount: 1 });

  for (const label of labels) {
    const control = screen.getAllByLabelText(label).at(-1);
    const isFiltered = isFilteredControl(control);
    fireEvent.press(control);
    await advanceTime(TAP_INTERVAL_MS);
    const expectedEffects = readEffects(services);

    (isFiltered ? listControls() : [control]).forEach((target) => fireEvent.press(target));
    await advanceTime(1);

    expect(readEffects(services)).toEqual(expectedEffects);
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  }
});
