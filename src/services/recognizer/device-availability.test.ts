import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import {
  downloadLanguage,
  queryAvailability,
  requestMicrophonePermission,
} from './device-availability';

// The mock has no requestPermissionsAsync, so a call to it fails these tests.
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
  },
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const GRANTED = { granted: true, canAskAgain: true };
const UNDETERMINED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

function setPlatform(operatingSystem: typeof Platform.OS, version: string | number) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(nativeModule).forEach((mockFunction) => mockFunction.mockReset());
  setPlatform('android', 33);
  nativeModule.supportsOnDeviceRecognition.mockReturnValue(true);
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: ['en-US', 'es-US'],
    installedLocales: ['en-US'],
  });
  nativeModule.getMicrophonePermissionsAsync.mockResolvedValue(GRANTED);
});

afterEach(() => jest.useRealTimers());

describe('queryAvailability', () => {
  it.each([
    ['ios', '16.4', 'available'],
    ['android', 33, 'available'],
    ['android', 32, 'unsupported'],
    ['web', '0.0.0', 'unsupported'],
  ] as const)(
    'reports %s %s as %s when the library claims support',
    async (operatingSystem, version, expected) => {
      setPlatform(operatingSystem, version);

      expect(await queryAvailability()).toBe(expected);
    },
  );

  it.each([
    ['ios', '26.0'],
    ['android', 35],
  ] as const)(
    'reports %s %s as unsupported without on-device recognition',
    async (operatingSystem, version) => {
      setPlatform(operatingSystem, version);
      nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

      expect(await queryAvailability()).toBe('unsupported');
    },
  );

  it.each([
    [{ locales: ['en-GB', 'en-US'], installedLocales: ['en-GB'] }, 'languageMissing'],
    [{ locales: ['es-US'], installedLocales: [] }, 'languageMissing'],
    [{ locales: [], installedLocales: [] }, 'unsupported'],
  ])('reports the Android locales %j as %s', async (supportedLocales, expected) => {
    nativeModule.getSupportedLocales.mockResolvedValue(supportedLocales);

    expect(await queryAvailability()).toBe(expected);
  });

  it('names no Android service package', async () => {
    await queryAvailability();

    expect(nativeModule.getSupportedLocales).toHaveBeenCalledWith({});
  });

  it('reports unsupported when the locale query rejects', async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await queryAvailability()).toBe('unsupported');
  });

  it('reports unsupported when the locale query times out', async () => {
    nativeModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));

    const availability = queryAvailability();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await availability).toBe('unsupported');
  });

  it.each([
    [UNDETERMINED, 'permissionRequired'],
    [DENIED, 'permissionDenied'],
  ])('reports the permission %j as %s', async (permission, expected) => {
    nativeModule.getMicrophonePermissionsAsync.mockResolvedValue(permission);

    expect(await queryAvailability()).toBe(expected);
  });
});

describe('requestMicrophonePermission', () => {
  beforeEach(() => {
    nativeModule.getMicrophonePermissionsAsync.mockResolvedValue(UNDETERMINED);
  });

  it.each([
    [GRANTED, 'available'],
    [UNDETERMINED, 'permissionDenied'],
    [DENIED, 'permissionDenied'],
  ])('reports the response %j as %s', async (permission, expected) => {
    nativeModule.requestMicrophonePermissionsAsync.mockResolvedValue(permission);

    expect(await requestMicrophonePermission()).toBe(expected);
  });

  it('reports permissionDenied when the request rejects', async () => {
    nativeModule.requestMicrophonePermissionsAsync.mockRejectedValue(new Error('no activity'));

    expect(await requestMicrophonePermission()).toBe('permissionDenied');
  });

  it('shows no prompt on an unsupported phone', async () => {
    setPlatform('android', 32);

    await requestMicrophonePermission();

    expect(nativeModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('downloadLanguage', () => {
  const triggerDownload = nativeModule.androidTriggerOfflineModelDownload;

  it('requests the en-US model on Android', async () => {
    await downloadLanguage();

    expect(triggerDownload).toHaveBeenCalledWith({ locale: 'en-US' });
  });

  it('requests nothing on iOS', async () => {
    setPlatform('ios', '18.0');

    await downloadLanguage();

    expect(triggerDownload).not.toHaveBeenCalled();
  });

  it('resolves when the download fails', async () => {
    triggerDownload.mockRejectedValue(new Error('error_2'));

    await expect(downloadLanguage()).resolves.toBeUndefined();
  });

  it('resolves while a long download continues', async () => {
    triggerDownload.mockReturnValue(new Promise(() => {}));

    const download = downloadLanguage();
    await jest.advanceTimersByTimeAsync(20_000);

    await expect(download).resolves.toBeUndefined();
  });
});
