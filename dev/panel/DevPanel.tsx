import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';

import { OptionGroup } from './OptionGroup';
import { usePanelShortcut } from './use-panel-shortcut';
import type { DevControls } from '../dev-controls';
import { devSettingsStore, SCENARIO_OPTIONS } from '../dev-settings';
import { SAMPLE_PRESETS } from '../sample-data/sample-presets';

const CLOCK_STEPS_MS = {
  '+10 minutes': 10 * millisecondsInMinute,
  '+1 day': millisecondsInDay,
  '+30 days': 30 * millisecondsInDay,
};

export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useStore(devSettingsStore);
  usePanelShortcut(setIsOpen);

  function runAndClose(action: () => unknown): void {
    setIsOpen(false);
    action();
  }

  if (!isOpen) {
    return null;
  }
  const dataPresets = { 'Fresh install': null, ...SAMPLE_PRESETS };
  const clockSteps = { ...CLOCK_STEPS_MS, Reset: -settings.clockOffsetMs };

  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <SafeAreaProvider>
        <Screen header={<ScreenHeader title="Dev panel" onClose={() => setIsOpen(false)} />}>
          <OptionGroup
            title="Replace stored data"
            options={listKeys(dataPresets)}
            onSelect={(name) => runAndClose(() => controls.replaceData(dataPresets[name]))}
          />
          <OptionGroup
            title="Clock"
            options={listKeys(clockSteps)}
            onSelect={(name) =>
              runAndClose(() => controls.setClockOffset(settings.clockOffsetMs + clockSteps[name]))
            }
          />
          {listKeys(SCENARIO_OPTIONS).map((name) => (
            <OptionGroup<string>
              key={name}
              title={name}
              options={SCENARIO_OPTIONS[name]}
              selectedOption={settings[name]}
              onSelect={(scenario) => controls.setScenarios({ [name]: scenario })}
            />
          ))}
          <OptionGroup
            title="Recognizer error"
            options={['failed', 'interrupted', 'noSpeech'] as const}
            onSelect={(kind) => runAndClose(() => controls.raiseRecognizerError(kind))}
          />
          <TextField
            label="Scripted speech"
            placeholder="With speech “available”: type, then Enter"
            onSubmitEditing={({ nativeEvent }) =>
              runAndClose(() => controls.sayText(nativeEvent.text))
            }
          />
          <OptionGroup
            title="App"
            options={['Relaunch']}
            onSelect={() => runAndClose(controls.relaunchApp)}
          />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}
