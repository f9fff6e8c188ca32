import { sumBy } from 'es-toolkit';
import { statSync } from 'node:fs';
import path from 'node:path';

import type { Question } from '@/domain/questions/question';

import { planMedia, type Clip } from '../media/media-plan';

/** Adds the URL of each rendered media file. A file that is missing or outdated gives null. */
export function attachMedia(
  questions: Question[],
  sourceDirectory: string,
  publicDirectory: string,
): Question[] {
  function getByteCount(clip: Clip | null): number {
    const stats = clip && statSync(path.join(publicDirectory, clip.url), { throwIfNoEntry: false });
    return stats?.size ?? 0;
  }

  function getRenderedUrl(clip: Clip | null): string | null {
    return clip && getByteCount(clip) > 0 ? clip.url : null;
  }

  return planMedia(questions, sourceDirectory).map(
    ({ question, questionAudio, answerAudio, video }) => ({
      ...question,
      questionAudioUrl: getRenderedUrl(questionAudio),
      answerAudioUrl: getRenderedUrl(answerAudio),
      videoUrl: getRenderedUrl(video),
      mediaByteCount: sumBy([questionAudio, answerAudio, video], getByteCount),
    }),
  );
}
