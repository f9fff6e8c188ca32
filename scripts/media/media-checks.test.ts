import { VETO_QUESTION } from '@test/media-fixture';

import { findClipErrors, findUrlErrors, type ClipMeasurement } from './media-checks';
import type { Clip } from './media-plan';

const AUDIO_CLIP = { kind: 'audio', url: 'media/a.m4a', spokenText: 'Who vetoes bills?' } as Clip;
const VIDEO_CLIP: Clip = { ...AUDIO_CLIP, kind: 'video', url: 'media/v.mp4' };

const VALID_MEASUREMENT: ClipMeasurement = {
  streams: [{ codec_name: 'aac', channels: 1 }],
  durationSeconds: 1.85,
  integratedLufs: -16.2,
  truePeakDbfs: -1.7,
  isFastStart: true,
};

describe('findClipErrors', () => {
  it('accepts a valid audio clip', () => {
    expect(findClipErrors(AUDIO_CLIP, VALID_MEASUREMENT)).toEqual([]);
  });

  it.each<[Partial<ClipMeasurement>, string]>([
    [{ streams: [{ codec_name: 'mp3', channels: 1 }] }, 'codec_name is mp3, expected aac'],
    [{ streams: [{ codec_name: 'aac', channels: 2 }] }, 'channels is 2, expected 1'],
    [{ durationSeconds: 0.5 }, 'duration (0.5 s) is implausible for 3 words'],
    [{ durationSeconds: 7 }, 'duration (7 s) is implausible for 3 words'],
    [{ integratedLufs: -17.1 }, 'loudness is -17.1 LUFS, expected -16'],
    [{ truePeakDbfs: 0 }, 'true peak (0 dBFS) exceeds -0.1 dBFS'],
    [{ isFastStart: false }, 'the moov box follows the media data, expected faststart'],
  ])('reports %j', (defect, expectedError) => {
    expect(findClipErrors(AUDIO_CLIP, { ...VALID_MEASUREMENT, ...defect })).toEqual([
      expectedError,
    ]);
  });

  it('reports a video without a video stream', () => {
    expect(findClipErrors(VIDEO_CLIP, VALID_MEASUREMENT)).toContain(
      'codec_name is aac, expected h264',
    );
  });
});

describe('findUrlErrors', () => {
  function findErrors(videoUrl: string | null) {
    const question = { ...VETO_QUESTION, questionAudioUrl: 'media/a.m4a', videoUrl };
    return findUrlErrors({
      question,
      questionAudio: AUDIO_CLIP,
      answerAudio: null,
      video: VIDEO_CLIP,
    });
  }

  it('accepts current URLs', () => {
    expect(findErrors('media/v.mp4')).toEqual([]);
  });

  it.each([null, 'media/outdated.mp4'])('reports the videoUrl %s', (videoUrl) => {
    expect(findErrors(videoUrl)).toEqual([
      `question 2025-044: videoUrl is ${videoUrl}, expected media/v.mp4`,
    ]);
  });
});
