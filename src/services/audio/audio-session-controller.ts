import { delay, withTimeout } from 'es-toolkit';

import type { Utterance } from '@/domain/questions/utterance';
import type { ListeningOptions } from '@/services/recognizer/recognizer';
import type { Services } from '@/services/services';

import type { PlaybackOutcome, PlaybackSpeed } from './audio-player';

const CLIP_READY_TIMEOUT_MS = 1000;
/** expo-video resets the iOS audio category shortly after it stops, which would cut the microphone. */
export const LISTENING_DELAY_MS = 300;

/**
 * Owns the audio session: each call ends the activity before it, so two sounds never overlap, and
 * neither do playback and listening. Aborting `signal` ends only the activity that it was passed to.
 */
export interface AudioSessionController {
  playUtterance: (
    utterance: Utterance,
    speed: PlaybackSpeed,
    signal: AbortSignal,
  ) => Promise<PlaybackOutcome>;
  /** Resolves once a video can play. */
  prepareVideo: () => Promise<void>;
  startListening: (options: ListeningOptions, signal: AbortSignal) => Promise<void>;
  /** Resolves to the final transcript of the latest `startListening`, also after its abort. */
  stopListening: () => Promise<string>;
}

export function createAudioSessionController(
  {
    audioPlayer,
    mediaCache,
    recognizer,
  }: Pick<Services, 'audioPlayer' | 'mediaCache' | 'recognizer'>,
  onAudioFailure: (detail: string) => void,
): AudioSessionController {
  let currentActivityId = 0;
  let isRecognizerStarted = false;
  /** Resolves to the final transcript once the session is back in playback mode. */
  let microphoneRelease = audioPlayer.activatePlayback().then(() => '');

  async function releaseMicrophone(): Promise<string> {
    const transcript = await recognizer.stop();
    await audioPlayer.activatePlayback();
    return transcript;
  }

  function stopActivity(): void {
    currentActivityId += 1;
    audioPlayer.stop();
    if (isRecognizerStarted) {
      isRecognizerStarted = false;
      microphoneRelease = releaseMicrophone();
    }
  }

  /** Returns a function that tells whether the new activity is still the current one. */
  function startActivity(signal: AbortSignal): () => boolean {
    // A signal that is already aborted fires no `abort` event.
    if (signal.aborted) {
      return () => false;
    }
    stopActivity();
    const activityId = currentActivityId;
    const isCurrent = (): boolean => activityId === currentActivityId;
    signal.addEventListener('abort', () => {
      if (isCurrent()) {
        stopActivity();
      }
    });
    return isCurrent;
  }

  function findClipUri(audioUrl: string): Promise<string | null> {
    return withTimeout(() => mediaCache.getClipUri(audioUrl), CLIP_READY_TIMEOUT_MS).catch(
      () => null,
    );
  }

  async function playRecording(
    audioUrl: string,
    speed: PlaybackSpeed,
    isCurrent: () => boolean,
  ): Promise<PlaybackOutcome> {
    const [clipUri] = await Promise.all([findClipUri(audioUrl), microphoneRelease]);
    if (!isCurrent()) {
      return 'stopped';
    }
    if (clipUri === null) {
      onAudioFailure(`clip not ready: ${audioUrl}`);
      return 'failed';
    }
    const outcome = await audioPlayer.playClip(clipUri, speed);
    if (outcome === 'failed') {
      mediaCache.removeClip(audioUrl);
      onAudioFailure(`clip not playable: ${audioUrl}`);
    }
    return outcome;
  }

  async function speakText(
    text: string,
    speed: PlaybackSpeed,
    isCurrent: () => boolean,
  ): Promise<PlaybackOutcome> {
    await microphoneRelease;
    if (!isCurrent()) {
      return 'stopped';
    }
    const outcome = await audioPlayer.speakText(text, speed);
    if (outcome === 'failed') {
      onAudioFailure('speech synthesis failed');
    }
    return outcome;
  }

  return {
    async playUtterance({ audioUrl, text }, speed, signal) {
      const isCurrent = startActivity(signal);
      if (audioUrl === null) {
        return speakText(text, speed, isCurrent);
      }
      const outcome = await playRecording(audioUrl, speed, isCurrent);
      return outcome === 'failed' ? speakText(text, speed, isCurrent) : outcome;
    },

    async prepareVideo() {
      stopActivity();
      await microphoneRelease;
    },

    async startListening(options, signal) {
      const isCurrent = startActivity(signal);
      // Drops the previous transcript, so that it cannot become the answer to this question.
      microphoneRelease = microphoneRelease.then(() => '');
      await Promise.all([microphoneRelease, delay(LISTENING_DELAY_MS)]);
      if (isCurrent()) {
        isRecognizerStarted = true;
        recognizer.start(options);
      }
    },

    stopListening() {
      stopActivity();
      return microphoneRelease;
    },
  };
}
