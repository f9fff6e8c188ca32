import path from 'node:path';

import { runFfmpeg } from './ffmpeg';
import { AUDIO_SETTINGS } from './media-settings';
import { runTool } from './run-tool';
import { withTemporaryDirectory } from '../lib/temporary-directory';

// EBU R 128 reports this value for audio that is entirely below its gate.
const SILENCE_LUFS = -70;

export interface Loudness {
  integratedLufs: number;
  truePeakDbfs: number;
}

/** Parses the summary that ffmpeg's `ebur128` filter logs. */
export function parseLoudness(log: string): Loudness {
  const summary = log.slice(log.lastIndexOf('Summary:'));
  const [, integrated, peak] = /I:\s+(\S+) LUFS.*Peak:\s+(\S+) dBFS/s.exec(summary) ?? [];
  if (!integrated || !peak) {
    throw new Error(`ffmpeg logged no ebur128 summary:\n${log}`);
  }
  return {
    integratedLufs: Number(integrated),
    truePeakDbfs: peak === '-inf' ? -Infinity : Number(peak),
  };
}

export async function measureLoudness(filePath: string): Promise<Loudness> {
  const { stderr } = await runTool('ffmpeg', [
    ['-i', filePath],
    '-vn',
    ['-af', 'ebur128=peak=true:framelog=verbose'],
    ['-f', 'null'],
    '-',
  ]);
  return parseLoudness(stderr);
}

async function applyLimitedGain(inputPath: string, outputPath: string): Promise<void> {
  const { integratedLufs } = await measureLoudness(inputPath);
  if (integratedLufs <= SILENCE_LUFS) {
    throw new Error('the audio is silent or shorter than 0.4 s');
  }
  const gain = `volume=${AUDIO_SETTINGS.loudnessLufs - integratedLufs}dB`;
  const limiter = `alimiter=limit=${AUDIO_SETTINGS.peakLimitDbfs}dB:level=false`;
  await runFfmpeg([['-i', inputPath], ['-af', `${gain},${limiter}`], outputPath]);
}

/**
 * Applies a measured gain, because single-pass `loudnorm` fails on short clips. The second pass
 * restores the loudness that the limiter removed in the first.
 */
export function normalizeLoudness(inputPath: string, outputPath: string): Promise<void> {
  return withTemporaryDirectory(async (workDirectory) => {
    const firstPassPath = path.join(workDirectory, 'first-pass.wav');
    await applyLimitedGain(inputPath, firstPassPath);
    await applyLimitedGain(firstPassPath, outputPath);
  });
}
