import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from './ffmpeg';
import type { SyntheticSpeech } from './media-plan';
import { VOICE_SETTINGS } from './media-settings';
import type { Pronunciation } from './pronunciations';
import { runTool } from './run-tool';
import { getEndSeconds, shiftPhonemes, type TimedPhoneme } from './timed-phoneme';
import { withTemporaryDirectory } from '../lib/temporary-directory';

/** Parses the `-psdur` output, a list of `symbol:endSeconds` pairs. */
export function parseFlitePhonemes(output: string): TimedPhoneme[] {
  const phonemes: TimedPhoneme[] = [];
  for (const [, symbol = '', endSeconds] of output.matchAll(/([a-z]+):([\d.]+)/g)) {
    phonemes.push({
      symbol,
      startSeconds: getEndSeconds(phonemes),
      endSeconds: Number(endSeconds),
    });
  }
  return phonemes;
}

function formatLexicon(pronunciations: Pronunciation[]): string {
  return pronunciations.map(({ word, phonemes }) => `${word} : ${phonemes.join(' ')}\n`).join('');
}

async function synthesizeUtterance(
  text: string,
  lexiconPath: string,
  wavPath: string,
): Promise<TimedPhoneme[]> {
  const { stdout } = await runTool('flite', [
    ['-voice', VOICE_SETTINGS.name],
    ['--setf', `duration_stretch=${VOICE_SETTINGS.durationStretch}`],
    ['-add_lex', lexiconPath],
    '-psdur',
    ['-t', text],
    ['-o', wavPath],
  ]);
  return parseFlitePhonemes(stdout);
}

async function concatenateAudio(
  inputPaths: string[],
  gapSeconds: number,
  outputPath: string,
): Promise<void> {
  const delays = inputPaths.map(
    (_, index) => `[${index}]adelay=${index === 0 ? 0 : gapSeconds * 1000}[delayed${index}];`,
  );
  const labels = inputPaths.map((_, index) => `[delayed${index}]`);
  const concat = `concat=n=${inputPaths.length}:v=0:a=1`;
  await runFfmpeg([
    ...inputPaths.map((inputPath) => ['-i', inputPath]),
    ['-filter_complex', [...delays, ...labels, concat].join('')],
    outputPath,
  ]);
}

/** Writes the utterances to `wavPath`, one after another, and returns their phonemes. */
export function synthesizeSpeech(
  { utterances, gapSeconds, pronunciations }: SyntheticSpeech,
  wavPath: string,
): Promise<TimedPhoneme[]> {
  return withTemporaryDirectory(async (workDirectory) => {
    const lexiconPath = path.join(workDirectory, 'lexicon.txt');
    await writeFile(lexiconPath, formatLexicon(pronunciations));

    const utterancePaths: string[] = [];
    const phonemes: TimedPhoneme[] = [];
    for (const [index, text] of utterances.entries()) {
      const utterancePath = path.join(workDirectory, `utterance-${index}.wav`);
      const utterancePhonemes = await synthesizeUtterance(text, lexiconPath, utterancePath);
      const offsetSeconds = index === 0 ? 0 : getEndSeconds(phonemes) + gapSeconds;
      utterancePaths.push(utterancePath);
      phonemes.push(...shiftPhonemes(utterancePhonemes, offsetSeconds));
    }
    await concatenateAudio(utterancePaths, gapSeconds, wavPath);
    return phonemes;
  });
}
