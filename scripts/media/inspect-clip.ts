import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { measureLoudness } from './loudness';
import { findClipErrors } from './media-checks';
import type { Clip } from './media-plan';
import { recognizeWords } from './pocketsphinx';
import { probeMedia } from './probe-media';
import { InputError } from '../lib/run-script';

export interface ClipInspection {
  clip: Clip;
  byteCount: number;
  errors: string[];
  /** Null for an unreadable file, and for a video, which repeats the question audio. */
  recognizedText: string | null;
}

async function inspectFile(clip: Clip, filePath: string): Promise<ClipInspection> {
  const bytes = await readFile(filePath);
  const errors = findClipErrors(clip, {
    ...(await probeMedia(filePath)),
    ...(await measureLoudness(filePath)),
    isFastStart: bytes.indexOf('moov') < bytes.indexOf('mdat'),
  });
  const recognizedText = clip.kind === 'audio' ? await recognizeWords(filePath) : null;
  return { clip, byteCount: bytes.length, errors, recognizedText };
}

/** Reports a missing or corrupt file as an error of that clip. Rejects when a tool is missing. */
export async function inspectClip(clip: Clip, publicDirectory: string): Promise<ClipInspection> {
  try {
    return await inspectFile(clip, path.join(publicDirectory, clip.url));
  } catch (error) {
    if (error instanceof InputError) {
      throw error;
    }
    return {
      clip,
      byteCount: 0,
      errors: [`cannot be read: ${String(error)}`],
      recognizedText: null,
    };
  }
}
