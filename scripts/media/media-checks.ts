import { compact } from 'es-toolkit';

import type { Loudness } from './loudness';
import type { Clip, QuestionMedia } from './media-plan';
import { AUDIO_SETTINGS, VIDEO_SETTINGS } from './media-settings';
import type { MediaProbe } from './probe-media';
import { splitWords } from './split-words';

const LOUDNESS_TOLERANCE_LU = 1;
const MIN_SECONDS_PER_WORD = 0.2;
// A list of one-word answers, with its pauses, is the slowest speech.
const MAX_SECONDS_PER_WORD = 2;

const AUDIO_STREAM = { codec_name: 'aac', channels: 1 };
const VIDEO_STREAM = {
  codec_name: 'h264',
  profile: 'Main',
  pix_fmt: 'yuv420p',
  color_space: 'bt709',
  width: VIDEO_SETTINGS.width,
  height: VIDEO_SETTINGS.height,
  r_frame_rate: `${VIDEO_SETTINGS.framesPerSecond}/1`,
};
const EXPECTED_STREAMS = { audio: [AUDIO_STREAM], video: [VIDEO_STREAM, AUDIO_STREAM] };

export interface ClipMeasurement extends MediaProbe, Loudness {
  isFastStart: boolean;
}

function findStreamErrors(clip: Clip, streams: MediaProbe['streams']): string[] {
  return EXPECTED_STREAMS[clip.kind].flatMap((expectedStream, index) => {
    const stream = streams[index] ?? {};
    return Object.entries(expectedStream)
      .filter(([field, expected]) => stream[field] !== expected)
      .map(([field, expected]) => `${field} is ${String(stream[field])}, expected ${expected}`);
  });
}

export function findClipErrors(clip: Clip, measurement: ClipMeasurement): string[] {
  const { streams, durationSeconds, integratedLufs, truePeakDbfs, isFastStart } = measurement;
  const errors = findStreamErrors(clip, streams);
  const wordCount = splitWords(clip.spokenText).length;
  const secondsPerWord = durationSeconds / wordCount;
  if (secondsPerWord < MIN_SECONDS_PER_WORD || secondsPerWord > MAX_SECONDS_PER_WORD) {
    errors.push(`duration (${durationSeconds} s) is implausible for ${wordCount} words`);
  }
  if (Math.abs(integratedLufs - AUDIO_SETTINGS.loudnessLufs) > LOUDNESS_TOLERANCE_LU) {
    errors.push(`loudness is ${integratedLufs} LUFS, expected ${AUDIO_SETTINGS.loudnessLufs}`);
  }
  if (truePeakDbfs > AUDIO_SETTINGS.maxTruePeakDbfs) {
    errors.push(`true peak (${truePeakDbfs} dBFS) exceeds ${AUDIO_SETTINGS.maxTruePeakDbfs} dBFS`);
  }
  if (!isFastStart) {
    errors.push('the moov box follows the media data, expected faststart');
  }
  return errors;
}

/** Compares the URLs of a published question with those that its sources give today. */
export function findUrlErrors(media: QuestionMedia): string[] {
  const { question, questionAudio, answerAudio, video } = media;

  function findUrlError(
    field: 'questionAudioUrl' | 'answerAudioUrl' | 'videoUrl',
    clip: Clip | null,
  ): string | null {
    const expectedUrl = clip?.url ?? null;
    return question[field] === expectedUrl
      ? null
      : `question ${question.id}: ${field} is ${question[field]}, expected ${expectedUrl}`;
  }

  return compact([
    findUrlError('questionAudioUrl', questionAudio),
    findUrlError('answerAudioUrl', answerAudio),
    findUrlError('videoUrl', video),
  ]);
}
