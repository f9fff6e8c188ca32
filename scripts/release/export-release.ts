import { parseContentUrl } from '@/services/content/parse-content-url';

import { exportBundles } from './export-bundles';
import { InputError, runScript } from '../lib/run-script';

function readContentUrl(): string {
  try {
    return parseContentUrl(process.env.EXPO_PUBLIC_CONTENT_URL);
  } catch (error) {
    throw new InputError(String(error));
  }
}

runScript(async () => {
  const contentUrl = readContentUrl();
  console.log(`Exporting the release bundles for ${contentUrl}`);
  for (const { platform, bundlePath } of await exportBundles('dist', contentUrl)) {
    console.log(`${platform}: ${bundlePath}`);
  }
});
