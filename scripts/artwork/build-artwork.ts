import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { runScript } from '../lib/run-script';

const SOURCE_DIRECTORY = 'assets/artwork-source';
const ARTWORK_DIRECTORY = 'assets/artwork';
const APP_IMAGE_DIRECTORY = 'assets/app';

/** The largest size at which the app draws each kind of image, in points, by file name prefix. */
const BASE_SIZES = { 'icon-': 48, 'mascot-': 200 };
const SCALE_SUFFIXES = ['', '@2x', '@3x'];
const APP_IMAGE_SIZE_PX = 1024;
/** Android masks an adaptive icon to its central two thirds. */
const ADAPTIVE_ICON_MARGIN_PX = 170;

function renderSvg(name: string, sizePx: number): Sharp {
  return sharp(path.join(SOURCE_DIRECTORY, `${name}.svg`))
    .resize(sizePx)
    .png({ compressionLevel: 9 });
}

async function renderArtwork(): Promise<void> {
  const names = readdirSync(SOURCE_DIRECTORY).map((fileName) => path.parse(fileName).name);
  for (const [prefix, baseSize] of Object.entries(BASE_SIZES)) {
    for (const name of names.filter((candidate) => candidate.startsWith(prefix))) {
      for (const [index, suffix] of SCALE_SUFFIXES.entries()) {
        const outputPath = path.join(ARTWORK_DIRECTORY, `${name}${suffix}.png`);
        await renderSvg(name, baseSize * (index + 1)).toFile(outputPath);
      }
    }
  }
}

async function renderAppImages(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await renderSvg('app-icon', APP_IMAGE_SIZE_PX)
    .removeAlpha()
    .toFile(path.join(APP_IMAGE_DIRECTORY, 'icon.png'));
  await renderSvg('app-icon', APP_IMAGE_SIZE_PX - 2 * ADAPTIVE_ICON_MARGIN_PX)
    .extend({
      top: ADAPTIVE_ICON_MARGIN_PX,
      bottom: ADAPTIVE_ICON_MARGIN_PX,
      left: ADAPTIVE_ICON_MARGIN_PX,
      right: ADAPTIVE_ICON_MARGIN_PX,
      extendWith: 'copy',
    })
    .toFile(path.join(APP_IMAGE_DIRECTORY, 'adaptive-icon-foreground.png'));
  await renderSvg('mascot-welcome', APP_IMAGE_SIZE_PX).toFile(
    path.join(APP_IMAGE_DIRECTORY, 'splash.png'),
  );
}

runScript(async () => {
  mkdirSync(ARTWORK_DIRECTORY, { recursive: true });
  mkdirSync(APP_IMAGE_DIRECTORY, { recursive: true });
  await renderArtwork();
  await renderAppImages();
});
