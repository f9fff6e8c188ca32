import { clamp, range } from 'es-toolkit';

import { VIDEO_SETTINGS } from './media-settings';
import type { OfficerPose } from './officer-pose';
import { PAUSE, shiftPhonemes, type TimedPhoneme } from './timed-phoneme';
import { selectViseme } from './visemes';

const { framesPerSecond, leadingSilenceSeconds, trailingSilenceSeconds } = VIDEO_SETTINGS;

/** The head and eyes are still for this many frames at the end of a clip. */
const STILL_FRAME_COUNT = 4;

const FIRST_BLINK_FRAME_INDEX = 34;
const BLINK_INTERVAL_FRAMES = 68;
const BLINK_FRAME_COUNT = 3;

const MAX_TILT_STEP = 6;
const TILT_TRANSITION_FRAMES = 10;

/** The `nodStep` of each frame of one nod. */
const NOD_STEPS = [1, 2, 3, 4, 4, 4, 4, 4, 4, 3, 3, 2, 2, 1, 1];

function isBlinking(frameIndex: number, lastMovingFrameIndex: number): boolean {
  if (frameIndex < FIRST_BLINK_FRAME_INDEX || frameIndex > lastMovingFrameIndex) {
    return false;
  }
  return (frameIndex - FIRST_BLINK_FRAME_INDEX) % BLINK_INTERVAL_FRAMES < BLINK_FRAME_COUNT;
}

/** The head eases to one side a third of the way through the question, and back at its end. */
function getTiltStep(frameIndex: number, lastMovingFrameIndex: number): number {
  const framesSinceStart = frameIndex - Math.round(lastMovingFrameIndex / 3);
  const framesUntilEnd = lastMovingFrameIndex - frameIndex;
  const progress = clamp(Math.min(framesSinceStart, framesUntilEnd) / TILT_TRANSITION_FRAMES, 0, 1);
  const step = Math.round((MAX_TILT_STEP * (1 - Math.cos(progress * Math.PI))) / 2);
  // The clip length selects the side, which varies it between clips without randomness.
  const isCounterclockwise = step > 0 && lastMovingFrameIndex % 2 === 1;
  return isCounterclockwise ? -step : step;
}

/** A nod starts with each phrase, provided that it neither overlaps a nod nor outlasts the clip. */
function findNodFrameIndexes(phonemes: TimedPhoneme[], lastMovingFrameIndex: number): number[] {
  const phraseStarts = phonemes.filter(
    ({ symbol }, index) => symbol !== PAUSE && (phonemes[index - 1]?.symbol ?? PAUSE) === PAUSE,
  );
  const nodFrameIndexes: number[] = [];
  let previousEndIndex = 0;
  for (const { startSeconds } of phraseStarts) {
    const startIndex = Math.floor(startSeconds * framesPerSecond);
    const endIndex = startIndex + NOD_STEPS.length;
    if (startIndex >= previousEndIndex && endIndex <= lastMovingFrameIndex) {
      nodFrameIndexes.push(startIndex);
      previousEndIndex = endIndex;
    }
  }
  return nodFrameIndexes;
}

function getNodStep(frameIndex: number, nodFrameIndexes: number[]): number {
  const startIndex = nodFrameIndexes.findLast((index) => index <= frameIndex);
  return startIndex === undefined ? 0 : (NOD_STEPS[frameIndex - startIndex] ?? 0);
}

/** Returns one pose a frame, silences included. The first and the last are the resting pose. */
export function animateOfficer(
  speechPhonemes: TimedPhoneme[],
  speechSeconds: number,
): OfficerPose[] {
  const phonemes = shiftPhonemes(speechPhonemes, leadingSilenceSeconds);
  const clipSeconds = leadingSilenceSeconds + speechSeconds + trailingSilenceSeconds;
  const frameCount = Math.ceil(clipSeconds * framesPerSecond);
  const lastMovingFrameIndex = frameCount - 1 - STILL_FRAME_COUNT;
  const nodFrameIndexes = findNodFrameIndexes(phonemes, lastMovingFrameIndex);

  return range(frameCount).map((frameIndex) => ({
    viseme: selectViseme(
      phonemes,
      frameIndex / framesPerSecond,
      (frameIndex + 1) / framesPerSecond,
    ),
    isBlinking: isBlinking(frameIndex, lastMovingFrameIndex),
    tiltStep: getTiltStep(frameIndex, lastMovingFrameIndex),
    nodStep: getNodStep(frameIndex, nodFrameIndexes),
  }));
}
