import { MP4_OUTPUT_OPTIONS, runFfmpeg } from './ffmpeg';
import { measureLoudness } from './loudness';
import { AUDIO_SETTINGS } from './media-settings';
import type { ToolArguments } from './run-tool';

const { bitRateKbps, sampleRateHz, peakLimitDbfs, maxTruePeakDbfs } = AUDIO_SETTINGS;

// Oversampling exposes the peaks between samples to the limiter.
const TRUE_PEAK_LIMITER = [
  `aresample=${sampleRateHz * 4}`,
  `alimiter=limit=${peakLimitDbfs}dB:level=false`,
  `aresample=${sampleRateHz}`,
].join(',');

/**
 * ffmpeg's `twoloop` AAC coder gives the most intelligible speech, but overshoots into clipping on a
 * few clips. Only those are encoded again with its `fast` coder, which preserves the peaks.
 */
export async function encodeAudio(wavPath: string, outputPath: string): Promise<void> {
  function encodeAac(options: ToolArguments): Promise<void> {
    const aacOptions = ['-c:a', 'aac', '-b:a', `${bitRateKbps}k`];
    return runFfmpeg([['-i', wavPath], aacOptions, ...options, ...MP4_OUTPUT_OPTIONS, outputPath]);
  }

  await encodeAac([['-aac_coder', 'twoloop']]);
  const { truePeakDbfs } = await measureLoudness(outputPath);
  if (truePeakDbfs > maxTruePeakDbfs) {
    await encodeAac([
      ['-aac_coder', 'fast'],
      ['-af', TRUE_PEAK_LIMITER],
    ]);
  }
}
