import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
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
const ICON_VIEW_BOX = 'viewBox="0 0 240 240"';
/** Android masks an adaptive icon to its central two thirds. */
const ADAPTIVE_ICON_VIEW_BOX = 'viewBox="-60 -60 360 360"';

function readSvg(name: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, `${name}.svg`), 'utf8');
}

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 });
}

async function renderArtwork(): Promise<void> {
  const names = readdirSync(SOURCE_DIRECTORY).map((fileName) => path.parse(fileName).name);
  for (const [prefix, baseSize] of Object.entries(BASE_SIZES)) {
    for (const name of names.filter((candidate) => candidate.startsWith(prefix))) {
      for (const [index, suffix] of SCALE_SUFFIXES.entries()) {
        const outputPath = path.join(ARTWORK_DIRECTORY, `${name}${suffix}.png`);
        await renderSvg(readSvg(name), baseSize * (index + 1)).toFile(outputPath);
      }
    }
  }
}

async function renderAppImages(): Promise<void> {
  const iconSvg = readSvg('app-icon');
  // The App Store rejects an icon that has an alpha channel.
  await renderSvg(iconSvg, APP_IMAGE_SIZE_PX)
    .removeAlpha()
    .toFile(path.join(APP_IMAGE_DIRECTORY, 'icon.png'));
  await renderSvg(iconSvg.replace(ICON_VIEW_BOX, ADAPTIVE_ICON_VIEW_BOX), APP_IMAGE_SIZE_PX).toFile(
    path.join(APP_IMAGE_DIRECTORY, 'adaptive-icon-foreground.png'),
  );
  await renderSvg(readSvg('mascot-welcome'), APP_IMAGE_SIZE_PX).toFile(
    path.join(APP_IMAGE_DIRECTORY, 'splash.png'),
  );
}

runScript(async () => {
  mkdirSync(ARTWORK_DIRECTORY, { recursive: true });
  mkdirSync(APP_IMAGE_DIRECTORY, { recursive: true });
  await renderArtwork();
  await renderAppImages();
});
