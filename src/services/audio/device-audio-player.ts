import { attempt, noop, once } from 'es-toolkit';
import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import type { AudioPlayer, PlaybackOutcome } from './audio-player';
import { createClipSound } from './clip-sound';
import type { Sound } from './sound';
import { createSpeechSound, findOfflineVoiceId } from './speech-sound';

function activatePlayback(): Promise<void> {
  // iOS resets each omitted field, and only `doNotMix` clears the mode that recognition leaves.
  // After a rejection, sounds still play in the previous mode.
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).catch(noop);
}

export function createDeviceAudioPlayer(): AudioPlayer {
  let settleCurrentSound: (outcome: PlaybackOutcome) => void = noop;
  let voiceId: string | undefined;

  // Speech does not wait for this: the list arrives only once the speech engine has started.
  findOfflineVoiceId().then((offlineVoiceId) => {
    voiceId = offlineVoiceId;
  }, noop);

  function stop(): void {
    settleCurrentSound('stopped');
  }

  function playSound(createSound: () => Sound): Promise<PlaybackOutcome> {
    stop();
    return new Promise((resolve) => {
      let sound: Sound | undefined;
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') {
          settle('interrupted');
        }
      });
      const settle = once((outcome: PlaybackOutcome) => {
        appStateSubscription.remove();
        attempt(() => sound?.release());
        resolve(outcome);
      });
      settleCurrentSound = settle;
      try {
        sound = createSound();
        sound.start(settle);
      } catch {
        settle('failed');
      }
    });
  }

  return {
    activatePlayback,
    playClip: (uri, speed) => playSound(() => createClipSound(uri, speed)),
    speakText: (text, speed) => playSound(() => createSpeechSound(text, speed, voiceId)),
    stop,
  };
}
