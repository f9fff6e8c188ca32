import path from 'node:path';

import { encodeAudio } from './encode-audio';
import { encodeVideo } from './encode-video';
import { convertToWav } from './ffmpeg';
import { synthesizeSpeech } from './flite';
import { normalizeLoudness } from './loudness';
import type { Clip, SpeechSource } from './media-plan';
import { animateOfficer } from './officer-animation';
import type { OfficerRasterizer } from './officer-rasterizer';
import { recognizePhonemes } from './pocketsphinx';
import { probeMedia } from './probe-media';
import type { TimedPhoneme } from './timed-phoneme';
import { withTemporaryDirectory } from '../lib/temporary-directory';

interface PreparedSpeech {
  wavPath: string;
  /** Null for a human recording. */
  phonemes: TimedPhoneme[] | null;
}

async function prepareSpeech(speech: SpeechSource, workDirectory: string): Promise<PreparedSpeech> {
  const sourcePath = path.join(workDirectory, 'source.wav');
  const wavPath = path.join(workDirectory, 'normalized.wav');
  let phonemes: TimedPhoneme[] | null = null;
  if (speech.kind === 'recording') {
    await convertToWav(speech.filePath, sourcePath);
  } else {
    phonemes = await synthesizeSpeech(speech, sourcePath);
  }
  await normalizeLoudness(sourcePath, wavPath);
  return { wavPath, phonemes };
}

async function renderVideo(
  { wavPath, phonemes }: PreparedSpeech,
  outputPath: string,
  rasterizer: OfficerRasterizer,
): Promise<void> {
  const { durationSeconds } = await probeMedia(wavPath);
  const poses = animateOfficer(phonemes ?? (await recognizePhonemes(wavPath)), durationSeconds);
  const headFrames = await Promise.all(poses.map((pose) => rasterizer.rasterizeHead(pose)));
  await encodeVideo(headFrames, wavPath, outputPath);
}

export function renderClip(
  clip: Clip,
  outputPath: string,
  rasterizer: OfficerRasterizer,
): Promise<void> {
  return withTemporaryDirectory(async (workDirectory) => {
    const speech = await prepareSpeech(clip.speech, workDirectory);
    if (clip.kind === 'video') {
      await renderVideo(speech, outputPath, rasterizer);
    } else {
      await encodeAudio(speech.wavPath, outputPath);
    }
  });
}
