import path from 'node:path';

import { readTextFile } from '../lib/read-text-file';

const PACKAGE_DIRECTORY = 'node_modules/expo-speech-recognition';

const ENGLISH_SUPPORT_PATTERN =
  /Locale\(identifier: "en-US"\)\)\s+return recognizer\?\.supportsOnDeviceRecognition/;
const ON_DEVICE_GUARD =
  'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {';
/** `strings` holds the contextual phrases, whose officeholder names reveal the user's district. */
const PRIVATE_LOG_PATTERN = /log\(.*\$\{?(resultsList|nonEmptyStrings|strings\.joinToString).*/g;

export interface RecognizerSources {
  iosModule: string;
  iosRecognizer: string;
  androidService: string;
}

function readSource(relativePath: string): string {
  return readTextFile(path.join(PACKAGE_DIRECTORY, relativePath));
}

export function readRecognizerSources(): RecognizerSources {
  return {
    iosModule: readSource('ios/ExpoSpeechRecognitionModule.swift'),
    iosRecognizer: readSource('ios/ExpoSpeechRecognizer.swift'),
    androidService: readSource(
      'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    ),
  };
}

export function findPrivacyPatchViolations(sources: RecognizerSources): string[] {
  const privateLogCalls = sources.androidService.match(PRIVATE_LOG_PATTERN) ?? [];
  const violations = privateLogCalls.map((logCall) => `Android logs private text: ${logCall}`);
  if (!ENGLISH_SUPPORT_PATTERN.test(sources.iosModule)) {
    violations.push('iOS supportsOnDeviceRecognition does not check the locale en-US');
  }
  if (!sources.iosRecognizer.includes(ON_DEVICE_GUARD)) {
    violations.push('iOS startRecognizer does not fail without on-device support');
  }
  return violations;
}
