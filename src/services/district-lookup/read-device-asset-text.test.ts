import { readDeviceAssetText } from './read-device-asset-text';

const mockDownloadAsync = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ text: async () => `text of ${uri}` })),
}));

describe('readDeviceAssetText', () => {
  it('reads the local copy, since an Android release asset is not a file', async () => {
    mockDownloadAsync.mockResolvedValue({
      uri: 'assets_districts_zips',
      localUri: 'file:///cache/zips.txt',
    });

    expect(await readDeviceAssetText(1)).toBe('text of file:///cache/zips.txt');
  });

  it('rejects when the asset has no local copy', async () => {
    mockDownloadAsync.mockResolvedValue({ name: 'zips', localUri: null });

    await expect(readDeviceAssetText(1)).rejects.toThrow(
      'localUri is null after downloadAsync for asset zips',
    );
  });
});
