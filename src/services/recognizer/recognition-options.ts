import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

/** patches/ checks this same locale in the library's iOS code. */
export const RECOGNITION_LOCALE = 'en-US';

const MAX_CONTEXTUAL_PHRASE_COUNT = 100;
const VOLUME_INTERVAL_MS = 100;

export function createRecognitionOptions(
  contextualPhrases: string[],
): ExpoSpeechRecognitionOptions {
  return {
    lang: RECOGNITION_LOCALE,
    requiresOnDeviceRecognition: true,
    // Continuous mode has no silence timer of its own, and no beep on Android.
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: contextualPhrases.slice(0, MAX_CONTEXTUAL_PHRASE_COUNT),
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
    // The default model reports single words and numbers late.
    androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    // The default mode, `measurement`, makes later playback quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  };
}
