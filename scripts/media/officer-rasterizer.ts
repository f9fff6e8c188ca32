import { load } from 'cheerio/slim';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

import { OFFICER_ARTWORK_PATH } from './media-paths';
import { VIDEO_SETTINGS } from './media-settings';
import { RESTING_POSE, VISEMES, type OfficerPose } from './officer-pose';
import { InputError } from '../lib/run-script';

/** A rectangle of the video frame, in pixels. */
interface Region {
  left: number;
  top: number;
  width: number;
  height: number;
}

const FRAME_REGION: Region = {
  left: 0,
  top: 0,
  width: VIDEO_SETTINGS.width,
  height: VIDEO_SETTINGS.height,
};
/** Contains the head in every pose. The rest of the frame never changes. */
export const HEAD_REGION: Region = { left: 384, top: 80, width: 320, height: 432 };

// Lengths below are in the artwork's viewBox units.
const ARTWORK_WIDTH = 960;
const UNITS_PER_PIXEL = ARTWORK_WIDTH / VIDEO_SETTINGS.width;
const NECK_PIVOT = '480 420';
const TILT_DEGREES_PER_STEP = 0.25;
// A movement by whole pixels costs the encoder almost nothing.
const HEAD_DROP_PER_STEP = UNITS_PER_PIXEL;
const EYEBROW_LIFT_PER_STEP = 2 * UNITS_PER_PIXEL;

export interface OfficerRasterizer {
  /** The whole resting frame, as a PNG. */
  rasterizePoster: () => Promise<Buffer>;
  /** `HEAD_REGION` in `pose`, as raw 24-bit RGB. */
  rasterizeHead: (pose: OfficerPose) => Promise<Buffer>;
}

function assertAnimatedElements(artworkSvg: string): void {
  const $ = load(artworkSvg, { xml: true });
  const visemeIds = VISEMES.map((viseme) => `viseme-${viseme}`);
  for (const id of ['head', 'eyebrows', 'eyes-open', 'eyes-closed', ...visemeIds]) {
    if ($(`#${id}`).length === 0) {
      throw new InputError(`${OFFICER_ARTWORK_PATH}: no element has the id ${id}`);
    }
  }
}

function createPoseSvg(artworkSvg: string, pose: OfficerPose, region: Region): string {
  const $ = load(artworkSvg, { xml: true });
  const { left, top, width, height } = region;
  const viewBox = [left, top, width, height].map((pixels) => pixels * UNITS_PER_PIXEL).join(' ');
  const headDrop = `translate(0 ${pose.nodStep * HEAD_DROP_PER_STEP})`;
  const headTilt = `rotate(${pose.tiltStep * TILT_DEGREES_PER_STEP} ${NECK_PIVOT})`;

  $('svg').attr({ viewBox, width: String(width), height: String(height) });
  $('#head').attr('transform', `${headDrop} ${headTilt}`);
  $('#eyebrows').attr('transform', `translate(0 ${-pose.nodStep * EYEBROW_LIFT_PER_STEP})`);
  $('[id^="viseme-"], [id^="eyes-"]').attr('display', 'none');
  $(`#viseme-${pose.viseme}`).removeAttr('display');
  $(pose.isBlinking ? '#eyes-closed' : '#eyes-open').removeAttr('display');
  return $.xml();
}

export function createOfficerRasterizer(artworkSvg: string): OfficerRasterizer {
  assertAnimatedElements(artworkSvg);

  function rasterizeRegion(
    pose: OfficerPose,
    region: Region,
    format: 'png' | 'raw',
  ): Promise<Buffer> {
    const svg = Buffer.from(createPoseSvg(artworkSvg, pose, region));
    return sharp(svg).removeAlpha().toFormat(format).toBuffer();
  }

  return {
    rasterizePoster: () => rasterizeRegion(RESTING_POSE, FRAME_REGION, 'png'),
    rasterizeHead: memoize((pose: OfficerPose) => rasterizeRegion(pose, HEAD_REGION, 'raw'), {
      getCacheKey: (pose) => JSON.stringify(pose),
    }),
  };
}
