import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

import { version } from './package.json';

const APPLICATION_ID = 'org.civicsaloud.app';
const BACKGROUND_COLOR = '#F7F7FA';
const BRAND_COLOR = '#3D56D6';
const ICON_BACKGROUND_COLOR = '#FFC800';

const MICROPHONE_USAGE =
  'Civics Aloud uses the microphone to hear your practice answers. Your voice is not saved and never leaves this device.';
const SPEECH_RECOGNITION_USAGE =
  'Civics Aloud turns your spoken answers into text on this device. Your voice and your words never leave it.';

// `npm run ios` sets this: the dev client reaches Metro and the content host over HTTP on the LAN.
// Android needs no variant, because its debug manifest allows cleartext traffic.
const isDevClient = process.env.APP_VARIANT === 'development';

/** dev/ is a second project root that reuses this config, so a relative path would not resolve. */
function resolveProjectPath(relativePath: string): string {
  return path.join(__dirname, relativePath);
}

const config: ExpoConfig = {
  name: 'Civics Aloud',
  slug: 'civics-aloud',
  scheme: 'civicsaloud',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: BRAND_COLOR,
  icon: resolveProjectPath('assets/app/icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevClient,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: resolveProjectPath('assets/app/adaptive-icon-foreground.png'),
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // A backup would upload the stored transcripts.
    allowBackup: false,
    // Expo's template and expo-file-system declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: resolveProjectPath('assets/app/splash.png'),
        // Android masks the image to a circle of 192 dp.
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    // `microphonePermission: false` here would delete the recognizer's usage description too.
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_USAGE,
        speechRecognitionPermission: SPEECH_RECOGNITION_USAGE,
      },
    ],
    resolveProjectPath('plugins/with-data-extraction-rules.ts'),
    resolveProjectPath('plugins/with-cleartext-traffic-disabled.ts'),
    [resolveProjectPath('plugins/with-async-storage-size.ts'), { sizeMegabytes: 64 }],
  ],
};

export default config;
