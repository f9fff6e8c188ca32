import { requireOptionalNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { isStoreKitLinked } from '@/services/billing/device-billing';
import { createDeviceServices } from '@/services/device-services';
import { createBundledDistrictLookup } from '@/services/district-lookup/bundled-district-lookup';
import type { Recognizer } from '@/services/recognizer/recognizer';
import type { Services } from '@/services/services';
import { createFakeRecognizer } from '@test/fake-recognizer';

import { createFakeBilling } from './fakes/fake-billing';
import { createPreviewMediaCache } from './fakes/preview-media-cache';

const IS_PREVIEW = Platform.OS === 'web';

/** The content host runs on the computer that serves the bundle. */
function getContentUrl(): string {
  const hostname = IS_PREVIEW
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return `http://${hostname}:${process.env.EXPO_PUBLIC_CONTENT_PORT}/`;
}

async function fetchAssetText(assetModule: number): Promise<string> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.text();
}

/** A browser sends speech to a server, and Expo Go lacks the native module. */
async function createRecognizer(): Promise<Recognizer> {
  if (IS_PREVIEW || !requireOptionalNativeModule('ExpoSpeechRecognition')) {
    return createFakeRecognizer('unsupported');
  }
  const { createDeviceRecognizer } = await import('@/services/recognizer/device-recognizer');
  return createDeviceRecognizer();
}

/** The device adapters, with a stand-in for each one that cannot run on this platform. */
export async function createPlatformServices(): Promise<Services> {
  const contentUrl = getContentUrl();
  const services = { ...createDeviceServices(contentUrl), recognizer: await createRecognizer() };
  if (!isStoreKitLinked()) {
    services.billing = createFakeBilling();
  }
  if (IS_PREVIEW) {
    services.mediaCache = createPreviewMediaCache(contentUrl);
    services.districtLookup = createBundledDistrictLookup(fetchAssetText);
  }
  return services;
}
