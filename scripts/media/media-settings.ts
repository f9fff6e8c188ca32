// These settings are inputs of the file name hashes, so a change renders the affected files again.
// Increment `revision` after a code change that alters the output.

export const VOICE_SETTINGS = {
  name: 'rms',
  durationStretch: 1.24,
};

export const AUDIO_SETTINGS = {
  revision: 1,
  /** The sample rate of the flite voice, and the one that pocketsphinx requires. */
  sampleRateHz: 16_000,
  bitRateKbps: 32,
  loudnessLufs: -16,
  /** Leaves headroom for the overshoot of the AAC encoder. */
  peakLimitDbfs: -2.5,
  maxTruePeakDbfs: -0.1,
};

export const VIDEO_SETTINGS = {
  revision: 1,
  /** 4:3 in whole macroblocks, 360 pt wide at 3x, and within H.264 level 3.1. */
  width: 1088,
  height: 816,
  framesPerSecond: 25,
  constantRateFactor: 26,
  leadingSilenceSeconds: 0.3,
  trailingSilenceSeconds: 0.1,
};
