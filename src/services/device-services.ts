import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createDeviceAudioPlayer } from './audio/device-audio-player';
import { createDeviceBilling } from './billing/device-billing';
import { systemClock } from './clock/clock';
import { createHttpContentSource } from './content/http-content-source';
import { createBundledDistrictLookup } from './district-lookup/bundled-district-lookup';
import { readDeviceAssetText } from './district-lookup/read-device-asset-text';
import { createSystemLanguageModel } from './language-model/system-language-model';
import { createFileMediaCache } from './media-cache/file-media-cache';
import type { Services } from './services';
import { DeviceVideoClip } from './video/DeviceVideoClip';

/** The entry point adds the recognizer, whose import throws where its native module is absent. */
export function createDeviceServices(contentUrl: string): Omit<Services, 'recognizer'> {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    clock: systemClock,
    random: Math.random,
    storage: AsyncStorage,
    contentSource: createHttpContentSource(contentUrl),
    mediaCache: createFileMediaCache(contentUrl),
    audioPlayer: createDeviceAudioPlayer(),
    VideoClip: DeviceVideoClip,
    languageModel: createSystemLanguageModel(),
    districtLookup: createBundledDistrictLookup(readDeviceAssetText),
    billing: createDeviceBilling(),
  };
}
