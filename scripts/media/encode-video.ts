import path from 'node:path';

import { encodeAudio } from './encode-audio';
import { MP4_OUTPUT_OPTIONS, runFfmpeg } from './ffmpeg';
import { POSTER_PATH } from './media-paths';
import { VIDEO_SETTINGS } from './media-settings';
import { HEAD_REGION } from './officer-rasterizer';
import type { ToolArguments } from './run-tool';
import { withTemporaryDirectory } from '../lib/temporary-directory';

const { framesPerSecond, constantRateFactor, leadingSilenceSeconds } = VIDEO_SETTINGS;

const RGB_TO_YUV_FILTER =
  'scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_inp,format=yuv420p';

// Without these tags a player guesses, and the first frame differs in colour from the sRGB poster.
const COLOR_OPTIONS: ToolArguments = [
  ['-colorspace', 'bt709'],
  ['-color_primaries', 'bt709'],
  ['-color_trc', 'iec61966-2-1'],
  ['-color_range', 'tv'],
];

const H264_OPTIONS: ToolArguments = [
  ['-c:v', 'libx264'],
  ['-profile:v', 'main'],
  ['-level:v', '3.1'],
  ['-preset', 'slow'],
  ['-tune', 'animation'],
  ['-crf', constantRateFactor],
  // Clips always play from the start, so one keyframe is enough.
  ['-x264-params', 'keyint=infinite:scenecut=0'],
  // The output depends on the thread count.
  ['-threads', 1],
];

/** The poster is converted once and repeated; only the head region is converted for each frame. */
function createFilterGraph(frameCount: number): string {
  return [
    `[0]${RGB_TO_YUV_FILTER},tpad=stop_mode=clone:stop=${frameCount - 1}[background]`,
    `[1]${RGB_TO_YUV_FILTER}[head]`,
    `[background][head]overlay=${HEAD_REGION.left}:${HEAD_REGION.top}`,
  ].join(';');
}

/** Encodes the speech with silence on both sides, and returns the path of the AAC file. */
async function encodeSoundtrack(
  wavPath: string,
  frameCount: number,
  workDirectory: string,
): Promise<string> {
  const paddedPath = path.join(workDirectory, 'padded.wav');
  const soundtrackPath = path.join(workDirectory, 'soundtrack.m4a');
  const padding = `adelay=${leadingSilenceSeconds * 1000},apad=whole_dur=${frameCount / framesPerSecond}`;
  await runFfmpeg([['-i', wavPath], ['-af', padding], paddedPath]);
  await encodeAudio(paddedPath, soundtrackPath);
  return soundtrackPath;
}

/** Encodes `headFrames` (raw RGB of `HEAD_REGION`) over the poster, with the speech in `wavPath`. */
export function encodeVideo(
  headFrames: Buffer[],
  wavPath: string,
  outputPath: string,
): Promise<void> {
  return withTemporaryDirectory(async (workDirectory) => {
    const soundtrackPath = await encodeSoundtrack(wavPath, headFrames.length, workDirectory);
    const headSize = `${HEAD_REGION.width}x${HEAD_REGION.height}`;
    const options = [
      ['-framerate', framesPerSecond, '-i', POSTER_PATH],
      ['-f', 'rawvideo', '-pixel_format', 'rgb24', '-video_size', headSize],
      ['-framerate', framesPerSecond, '-i', 'pipe:0'],
      ['-i', soundtrackPath],
      ['-filter_complex', createFilterGraph(headFrames.length)],
      ['-c:a', 'copy'],
      ...H264_OPTIONS,
      ...COLOR_OPTIONS,
      ...MP4_OUTPUT_OPTIONS,
      outputPath,
    ];
    await runFfmpeg(options, headFrames);
  });
}
