import { withTimeout } from 'es-toolkit';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { RECOGNITION_LOCALE } from './recognition-options';
import type { RecognizerAvailability } from './recognizer';

/** Below this API level, Android treats `requiresOnDeviceRecognition` as a preference. */
const MIN_ANDROID_API_LEVEL = 33;
const LOCALE_QUERY_TIMEOUT_MS = 5000;
const DOWNLOAD_TIMEOUT_MS = 20_000;

type LanguageSupport = 'available' | 'languageMissing' | 'unsupported';

async function queryAndroidLocales(): Promise<LanguageSupport> {
  // Without a service package, the library queries the on-device recognizer.
  const { locales, installedLocales } = await withTimeout(
    () => ExpoSpeechRecognitionModule.getSupportedLocales({}),
    LOCALE_QUERY_TIMEOUT_MS,
  );
  if (installedLocales.includes(RECOGNITION_LOCALE)) {
    return 'available';
  }
  // `locales` omits a language whose download is pending, so English need not be listed.
  return locales.length > 0 ? 'languageMissing' : 'unsupported';
}

async function queryLanguageSupport(): Promise<LanguageSupport> {
  const canRequireOnDevice =
    Platform.OS === 'ios' ||
    (Platform.OS === 'android' && Platform.Version >= MIN_ANDROID_API_LEVEL);
  if (!canRequireOnDevice || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) {
    return 'unsupported';
  }
  // On iOS the patched support check is specific to English.
  return Platform.OS === 'android' ? queryAndroidLocales() : 'available';
}

export async function queryAvailability(): Promise<RecognizerAvailability> {
  try {
    const languageSupport = await queryLanguageSupport();
    if (languageSupport !== 'available') {
      return languageSupport;
    }
    const permission = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
    if (permission.granted) {
      return 'available';
    }
    return permission.canAskAgain ? 'permissionRequired' : 'permissionDenied';
  } catch {
    return 'unsupported';
  }
}

/** Shows no prompt on a phone that could not listen with the permission either. */
export async function requestMicrophonePermission(): Promise<RecognizerAvailability> {
  const availability = await queryAvailability();
  // Android also reports `canAskAgain: false` after a dismissed prompt, which it shows again.
  if (availability !== 'permissionRequired' && availability !== 'permissionDenied') {
    return availability;
  }
  try {
    // `requestPermissionsAsync` would also ask for consent to send speech to Apple.
    const permission = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    return permission.granted ? 'available' : 'permissionDenied';
  } catch {
    return 'permissionDenied';
  }
}

export async function downloadLanguage(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  try {
    await withTimeout(
      () =>
        ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
          locale: RECOGNITION_LOCALE,
        }),
      DOWNLOAD_TIMEOUT_MS,
    );
  } catch {
    // The caller queries the availability next, which still reports `languageMissing`.
  }
}
