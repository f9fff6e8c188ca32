import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './run-command';
import { withTemporaryDirectory } from '../lib/temporary-directory';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ExportedBundle {
  platform: Platform;
  /** The Hermes bytecode file. Its source map has the same path plus `.map`. */
  bundlePath: string;
}

function findBundle(outputDirectory: string, platform: Platform): ExportedBundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) {
    throw new Error(`${directory} contains no Hermes bytecode (.hbc) file`);
  }
  return { platform, bundlePath: path.join(directory, fileName) };
}

/** Exports the release entry point for both platforms, with source maps. */
export async function exportBundles(
  outputDirectory: string,
  contentUrl: string,
): Promise<ExportedBundle[]> {
  // Metro caches a module with its inlined EXPO_PUBLIC_ values. An empty cache directory keeps
  // another export's content URL out of this export, and this one out of later builds.
  await withTemporaryDirectory((cacheDirectory) =>
    runCommand(['expo', 'export', '--source-maps', '--output-dir', outputDirectory], {
      env: { EXPO_PUBLIC_CONTENT_URL: contentUrl, TMPDIR: cacheDirectory },
    }),
  );
  return PLATFORMS.map((platform) => findBundle(outputDirectory, platform));
}
