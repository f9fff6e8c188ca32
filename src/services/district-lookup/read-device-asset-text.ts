import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/**
 * Reads a Metro asset. In a release build `downloadAsync` uses no network: iOS returns the file in
 * the app bundle, and Android copies the raw resource to the cache directory.
 */
export async function readDeviceAssetText(assetModule: number): Promise<string> {
  const { name, localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) {
    throw new Error(`localUri is null after downloadAsync for asset ${name}`);
  }
  return new File(localUri).text();
}
