import { compact, sortBy, uniqBy } from 'es-toolkit';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { mapWithProgress } from './map-with-progress';
import { MEDIA_DIRECTORY_NAME } from './media-paths';
import type { Clip, QuestionMedia } from './media-plan';
import { InputError } from '../lib/run-script';

/** Lists each distinct file once, with the audio, which renders quickly, first. */
export function listClips(plan: QuestionMedia[]): Clip[] {
  const clips = plan.flatMap((media) => [media.questionAudio, media.answerAudio, media.video]);
  const distinctClips = uniqBy(compact(clips), (clip) => clip.url);
  return sortBy(distinctClips, ['kind']);
}

/** Renders the clips that have no file, and returns their count. */
export async function renderMissingClips(
  clips: Clip[],
  publicDirectory: string,
  renderClip: (clip: Clip, outputPath: string) => Promise<void>,
): Promise<number> {
  mkdirSync(path.join(publicDirectory, MEDIA_DIRECTORY_NAME), { recursive: true });
  const missingClips = clips.filter(({ url }) => !existsSync(path.join(publicDirectory, url)));

  await mapWithProgress(missingClips, async (clip) => {
    // An interrupted run must not leave an incomplete file under a final name.
    const outputPath = path.join(publicDirectory, clip.url);
    const partialPath = `${outputPath}.partial`;
    try {
      await renderClip(clip, partialPath);
    } catch (error) {
      const source = clip.speech.kind === 'recording' ? clip.speech.filePath : clip.name;
      throw new InputError(`${source}: cannot be rendered: ${String(error)}`);
    }
    renameSync(partialPath, outputPath);
  });
  return missingClips.length;
}

/** Deletes the media files that belong to none of `clips`, and returns their count. */
export function removeOrphans(clips: Clip[], publicDirectory: string): number {
  const expectedUrls = new Set(clips.map((clip) => clip.url));
  const orphanUrls = readdirSync(path.join(publicDirectory, MEDIA_DIRECTORY_NAME))
    .map((fileName) => `${MEDIA_DIRECTORY_NAME}/${fileName}`)
    .filter((url) => !expectedUrls.has(url));
  for (const url of orphanUrls) {
    rmSync(path.join(publicDirectory, url));
  }
  return orphanUrls.length;
}
