import { noop } from 'es-toolkit';
import * as Speech from 'expo-speech';

import type { PlaybackOutcome, PlaybackSpeed } from './audio-player';
import type { Sound } from './sound';

const LANGUAGE = 'en-US';
const SPEECH_RATES: Record<PlaybackSpeed, number> = { normal: 0.9, slow: 0.65 };
const START_TIMEOUT_MS = 4000;
// About twice the duration of slow speech.
const TIMEOUT_PER_CHARACTER_MS = 250;

/**
 * Finds an English voice that needs no network. Android reveals that only through Google's
 * identifier suffix; without a match, the system selects a voice for `LANGUAGE`.
 */
export async function findOfflineVoiceId(): Promise<string | undefined> {
  const voices = await Speech.getAvailableVoicesAsync();
  const offlineVoices = voices.filter(
    ({ language, identifier }) => language.startsWith('en') && identifier.endsWith('-local'),
  );
  const voice = offlineVoices.find(({ language }) => language === LANGUAGE) ?? offlineVoices[0];
  return voice?.identifier;
}

/** iOS reports no speech errors, so timeouts cover the start and the end of the utterance. */
export function createSpeechSound(text: string, speed: PlaybackSpeed, voiceId?: string): Sound {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isActive = true;

  function start(onOutcome: (outcome: PlaybackOutcome) => void): void {
    function restartTimer(timeoutMs: number): void {
      clearTimeout(timer);
      if (isActive) {
        timer = setTimeout(() => onOutcome('failed'), timeoutMs);
      }
    }

    function handleEnd(outcome: PlaybackOutcome): void {
      isActive = false;
      onOutcome(outcome);
    }

    restartTimer(START_TIMEOUT_MS);
    Speech.speak(text, {
      language: LANGUAGE,
      voice: voiceId,
      rate: SPEECH_RATES[speed],
      onStart: () => restartTimer(START_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS),
      onDone: () => handleEnd('finished'),
      onStopped: () => handleEnd('interrupted'),
      onError: () => handleEnd('failed'),
    });
  }

  function release(): void {
    clearTimeout(timer);
    if (isActive) {
      isActive = false;
      Speech.stop().catch(noop);
    }
  }

  return { start, release };
}
