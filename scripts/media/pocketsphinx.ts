import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { convertToWav } from './ffmpeg';
import { runTool } from './run-tool';
import { PAUSE, type TimedPhoneme } from './timed-phoneme';
import { withTemporaryDirectory } from '../lib/temporary-directory';

// Installed by Debian's pocketsphinx-en-us package.
const PHONEME_MODEL_PATH = '/usr/share/pocketsphinx/model/en-us/en-us-phone.lm.bin';
const FRAME_SECONDS = 0.01;
const WAV_HEADER_BYTES = 44;

/** Parses `-time` lines: a symbol, the times of its first and last frame, and a confidence. */
export function parsePocketsphinxPhonemes(output: string): TimedPhoneme[] {
  const lines = [...output.matchAll(/^(\S+) ([\d.]+) ([\d.]+) \S+$/gm)];
  return lines.map(([, symbol = '', firstFrameSeconds, lastFrameSeconds]) => ({
    // A symbol such as +NSN+ marks noise.
    symbol: symbol === 'SIL' || symbol.startsWith('+') ? PAUSE : symbol.toLowerCase(),
    startSeconds: Number(firstFrameSeconds),
    endSeconds: Number(lastFrameSeconds) + FRAME_SECONDS,
  }));
}

export async function recognizePhonemes(wavPath: string): Promise<TimedPhoneme[]> {
  const { stdout } = await runTool('pocketsphinx_continuous', [
    ['-infile', wavPath],
    ['-allphone', PHONEME_MODEL_PATH],
    ['-lw', 2],
    // Removing silence would shift the reported times.
    ['-remove_silence', 'no'],
    ['-time', 'yes'],
  ]);
  return parsePocketsphinxPhonemes(stdout);
}

/** Transcribes any media file. The batch decoder adapts to the whole clip before it decodes. */
export function recognizeWords(filePath: string): Promise<string> {
  return withTemporaryDirectory(async (workDirectory) => {
    const controlPath = path.join(workDirectory, 'control.txt');
    const hypothesisPath = path.join(workDirectory, 'hypothesis.txt');
    await convertToWav(filePath, path.join(workDirectory, 'clip.wav'));
    await writeFile(controlPath, 'clip\n');
    await runTool('pocketsphinx_batch', [
      ['-adcin', 'yes', '-adchdr', WAV_HEADER_BYTES],
      ['-cepdir', workDirectory, '-cepext', '.wav'],
      ['-ctl', controlPath],
      ['-hyp', hypothesisPath],
    ]);
    // The line ends with the clip name and a score in parentheses.
    const hypothesis = await readFile(hypothesisPath, 'utf8');
    return hypothesis.replace(/\(.*\)/, '').trim();
  });
}
