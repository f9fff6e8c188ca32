import { delay } from 'es-toolkit';
import { Dimensions } from 'react-native';

import type { RecognizerError } from '@/services/recognizer/recognizer';
import type { Services } from '@/services/services';
import type { FakeRecognizer } from '@test/fake-recognizer';

import { devSettingsStore, type Scenarios } from './dev-settings';
import type { FakeRandom } from './fakes/fake-random';
import { writeSampleData, type SampleOptions } from './sample-data/write-sample-data';

const WORD_DELAY_MS = 120;

export interface DevControls {
  setScenarios: (scenarios: Partial<Scenarios>) => void;
  /** Replaces the stored data and relaunches. Null gives a fresh install. */
  replaceData: (options: SampleOptions | null) => Promise<void>;
  setClockOffset: (clockOffsetMs: number) => void;
  /** Feeds `text` to the fake recognizer word by word, once it listens. */
  sayText: (text: string) => Promise<void>;
  raiseRecognizerError: (kind: RecognizerError['kind']) => void;
  /** A browser always reports a text scale of 1. This overrides it for the large-text screenshots. */
  setPreviewFontScale: (fontScale: number) => void;
  drawQuestions: FakeRandom['drawQuestions'];
  relaunchApp: () => void;
}

export function createDevControls(
  services: Services,
  fakeRecognizer: FakeRecognizer,
  { drawQuestions }: FakeRandom,
  relaunchApp: () => void,
): DevControls {
  return {
    drawQuestions,
    relaunchApp,
    setScenarios: (scenarios) => void devSettingsStore.setState(scenarios),
    raiseRecognizerError: fakeRecognizer.emitError,

    async replaceData(options) {
      const keys = await services.storage.getAllKeys();
      await services.storage.multiRemove(
        keys.filter((key) => key !== devSettingsStore.persist.getOptions().name),
      );
      if (options) {
        await writeSampleData(services, options);
      }
      relaunchApp();
    },

    setClockOffset(clockOffsetMs) {
      devSettingsStore.setState({ clockOffsetMs });
      relaunchApp();
    },

    async sayText(text) {
      while (!fakeRecognizer.isListening()) {
        await delay(WORD_DELAY_MS);
      }
      const words = text.split(' ');
      for (const index of words.keys()) {
        fakeRecognizer.emitTranscript(words.slice(0, index + 1).join(' '));
        await delay(WORD_DELAY_MS);
      }
    },

    setPreviewFontScale(fontScale) {
      Object.assign(Dimensions.get('window'), { fontScale });
    },
  };
}
