import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { OFFICER_ARTWORK_PATH } from './media-paths';
import { RESTING_POSE, type OfficerPose } from './officer-pose';
import { createOfficerRasterizer, HEAD_REGION } from './officer-rasterizer';

const artworkSvg = readFileSync(OFFICER_ARTWORK_PATH, 'utf8');
const rasterizer = createOfficerRasterizer(artworkSvg);

async function rasterizeRegionBorder(pose: OfficerPose) {
  const { width, height } = HEAD_REGION;
  const pixels = await rasterizer.rasterizeHead(pose);
  return pixels.filter((_, byteIndex) => {
    const pixelIndex = Math.floor(byteIndex / 3);
    const column = pixelIndex % width;
    const row = Math.floor(pixelIndex / width);
    return column === 0 || column === width - 1 || row === 0 || row === height - 1;
  });
}

describe('createOfficerRasterizer', () => {
  it('rasterizes the poster at the video size', async () => {
    const metadata = await sharp(await rasterizer.rasterizePoster()).metadata();

    expect(metadata).toMatchObject({ format: 'png', width: 1088, height: 816 });
  });

  it.each<Partial<OfficerPose>>([
    { viseme: 'aa' },
    { isBlinking: true },
    { tiltStep: 1 },
    { nodStep: 1 },
  ])('draws %j differently from the resting pose', async (change) => {
    const restingPixels = await rasterizer.rasterizeHead(RESTING_POSE);

    const pixels = await rasterizer.rasterizeHead({ ...RESTING_POSE, ...change });

    expect(pixels.equals(restingPixels)).toBe(false);
  });

  it('rasterizes equal poses once', () => {
    expect(rasterizer.rasterizeHead({ ...RESTING_POSE })).toBe(
      rasterizer.rasterizeHead({ ...RESTING_POSE }),
    );
  });

  it.each([-6, 6])('keeps the head inside HEAD_REGION at tiltStep %i', async (tiltStep) => {
    const border = await rasterizeRegionBorder({ ...RESTING_POSE, tiltStep, nodStep: 4 });

    expect(border).toEqual(await rasterizeRegionBorder(RESTING_POSE));
  });

  it('names an element that the artwork lacks', () => {
    const incompleteSvg = artworkSvg.replace('id="viseme-oo"', '');

    expect(() => createOfficerRasterizer(incompleteSvg)).toThrow('no element has the id viseme-oo');
  });
});
