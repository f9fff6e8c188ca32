import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { Utterance } from '@/domain/questions/utterance';
import type { PlaybackSpeed } from '@/services/audio/audio-player';

import { useAppContext } from './app-context';

type PlaybackStatus = 'idle' | 'playing' | 'failed';

interface Playback {
  status: PlaybackStatus;
  togglePlayback: () => void;
}

/** The sound stops when `utterance` changes, the caller unmounts or its screen loses focus. */
export function usePlayback(utterance: Utterance, speed: PlaybackSpeed): Playback {
  const { audioSession } = useAppContext();
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const controllerRef = useRef<AbortController>(null);

  const stopPlayback = useCallback(() => {
    controllerRef.current?.abort();
    setStatus('idle');
  }, []);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
  useEffect(() => stopPlayback, [utterance.text, stopPlayback]);

  async function startPlayback(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('playing');
    const outcome = await audioSession.playUtterance(utterance, speed, controller.signal);
    if (!controller.signal.aborted) {
      setStatus(outcome === 'failed' ? 'failed' : 'idle');
    }
  }

  return {
    status,
    togglePlayback: status === 'playing' ? stopPlayback : () => void startPlayback(),
  };
}
