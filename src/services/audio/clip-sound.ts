import { once } from 'es-toolkit';
import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import type { PlaybackOutcome, PlaybackSpeed } from './audio-player';
import type { Sound } from './sound';

const PLAYBACK_RATES: Record<PlaybackSpeed, number> = { normal: 1, slow: 0.75 };
const STALL_TIMEOUT_MS = 3000;
// At the end of a clip, iOS can report a pause just before `didJustFinish`.
const PAUSE_TIMEOUT_MS = 300;

function isPausedAfterStart(status: AudioStatus): boolean {
  return status.currentTime > 0 && !status.playing && !status.isBuffering;
}

/** Each clip has its own player, so a late event of one clip cannot end the next. */
export function createClipSound(uri: string, speed: PlaybackSpeed): Sound {
  // By default the iOS session is deactivated after a clip, which stops recognition and video.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let subscription: { remove: () => void } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let positionSeconds = 0;

  function start(onOutcome: (outcome: PlaybackOutcome) => void): void {
    function restartTimer(outcome: PlaybackOutcome, timeoutMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => onOutcome(outcome), timeoutMs);
    }

    const playOnce = once(() => {
      try {
        player.setPlaybackRate(PLAYBACK_RATES[speed], 'high');
        player.play();
      } catch {
        // iOS throws when it cannot activate the audio session.
        onOutcome('failed');
      }
    });

    function handleStatus(status: AudioStatus): void {
      if (status.error) {
        onOutcome('failed');
      } else if (status.didJustFinish) {
        onOutcome('finished');
      } else if (isPausedAfterStart(status)) {
        restartTimer('interrupted', PAUSE_TIMEOUT_MS);
      } else if (status.currentTime > positionSeconds) {
        positionSeconds = status.currentTime;
        restartTimer('failed', STALL_TIMEOUT_MS);
      } else if (status.isLoaded) {
        playOnce();
      }
    }

    restartTimer('failed', STALL_TIMEOUT_MS);
    subscription = player.addListener('playbackStatusUpdate', handleStatus);
    if (player.isLoaded) {
      playOnce();
    }
  }

  function release(): void {
    clearTimeout(timer);
    subscription?.remove();
    player.pause();
    // `remove` only unregisters the player, so that returning to the foreground cannot resume it.
    player.remove();
    player.release();
  }

  return { start, release };
}
