import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import type { PlaybackOutcome } from '@/services/audio/audio-player';
import type { VideoClipProps } from '@/services/video/video-clip';
import { createFakeBilling } from '@dev/fakes/fake-billing';
import { createFakeRandom } from '@dev/fakes/fake-random';

import { createFakeRecognizer } from './fake-recognizer';
import { createMemoryStorage } from './memory-storage';
import { readPublicJson } from './test-content';
import { createFileDistrictLookup } from '../scripts/districts/file-district-lookup';

export const PLAYBACK_DURATION_MS = 1000;

/** `sounds` lists what was played. Each sound ends with `clipOutcome`, or `finished` for the voice. */
function createFakeAudioPlayer() {
  let settleSound: ((outcome: PlaybackOutcome) => void) | null = null;

  function playSound(sound: object, outcome: PlaybackOutcome) {
    player.sounds.push(sound);
    return new Promise<PlaybackOutcome>((resolve) => {
      const timer = setTimeout(() => settleSound?.(outcome), PLAYBACK_DURATION_MS);
      settleSound = (finalOutcome) => {
        clearTimeout(timer);
        settleSound = null;
        resolve(finalOutcome);
      };
    });
  }

  const player = {
    sounds: [] as object[],
    clipOutcome: 'finished' as PlaybackOutcome,
    isPlaying: () => settleSound !== null,
    activatePlayback: jest.fn(async () => {}),
    playClip: (uri: string, speed: string) => playSound({ uri, speed }, player.clipOutcome),
    speakText: (text: string, speed: string) => playSound({ text, speed }, 'finished'),
    stop: () => settleSound?.('stopped'),
  };
  return player;
}

/** `mountedUris` has one entry per playback attempt. The first `stallCount` attempts show no frame. */
function createFakeVideo() {
  const video = { mountedUris: [] as string[], stallCount: 0, VideoClip };

  function VideoClip({ uri, onFirstFrame, onEnd }: VideoClipProps) {
    const startPlayback = useEffectEvent(() => {
      video.mountedUris.push(uri);
      if (video.mountedUris.length <= video.stallCount) return undefined;
      onFirstFrame();
      return setTimeout(onEnd, PLAYBACK_DURATION_MS);
    });

    useEffect(() => {
      const timer = startPlayback();
      return () => clearTimeout(timer);
    }, []);
    return null;
  }

  return video;
}

/** The content host and the media cache. `requestedPaths` lists every network request of the app. */
function createFakeNetwork() {
  const cachedUrls = new Set<string>();
  const network = {
    isOnline: true,
    latencyMs: 0,
    requestedPaths: [] as string[],
    files: {} as Record<string, unknown>,
  };

  async function sendRequest(path: string) {
    network.requestedPaths.push(path);
    if (network.latencyMs > 0) await delay(network.latencyMs);
    if (!network.isOnline) throw new Error(`GET ${path} failed: offline`);
  }

  const contentSource = {
    async fetchJson(path: string) {
      await sendRequest(path);
      return network.files[path] ?? readPublicJson(path);
    },
  };

  const mediaCache = {
    async getClipUri(mediaUrl: string) {
      if (!cachedUrls.has(mediaUrl)) await sendRequest(mediaUrl);
      cachedUrls.add(mediaUrl);
      return `cache://${mediaUrl}`;
    },
    hasClip: (mediaUrl: string) => cachedUrls.has(mediaUrl),
    removeClip: (mediaUrl: string) => void cachedUrls.delete(mediaUrl),
  };

  return { network, contentSource, mediaCache };
}

/** A Services object, plus `network`, `video` and `drawQuestions`, which control its fakes. */
export function createFakeServices(storedValues: Record<string, string> = {}) {
  const video = createFakeVideo();
  return {
    appVersion: '1.0.0',
    clock: { getNow: () => Date.now() },
    storage: createMemoryStorage(storedValues),
    audioPlayer: createFakeAudioPlayer(),
    recognizer: createFakeRecognizer(),
    languageModel: null,
    districtLookup: createFileDistrictLookup(),
    billing: createFakeBilling(),
    video,
    VideoClip: video.VideoClip,
    ...createFakeNetwork(),
    // A constant leaves the questions of a round in official order.
    ...createFakeRandom(() => 0),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
