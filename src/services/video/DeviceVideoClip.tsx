import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import type { VideoClipProps } from './video-clip';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
/** The player also stops just before `playToEnd`, so only a longer pause is an interruption. */
const INTERRUPTION_DELAY_MS = 500;

/** Returns the function that disables the updates again. */
function enableTimeUpdates(player: VideoPlayer): () => void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  return () => {
    player.timeUpdateEventInterval = 0;
  };
}

export function DeviceVideoClip({
  uri,
  onFirstFrame,
  onProgress,
  onEnd,
  onInterrupt,
  onError,
}: VideoClipProps): ReactElement {
  const player = useVideoPlayer(uri);
  const positionSecondsRef = useRef(0);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  // iOS resets the audio session when the player stops, which can be after `playToEnd`.
  const hasEnded = hasReachedEnd && !isPlaying;

  // A layout effect is cleaned up before `useVideoPlayer` releases the player; later calls throw.
  useLayoutEffect(() => enableTimeUpdates(player), [player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // The event also fires while playback is stalled.
    if (currentTime > positionSecondsRef.current) {
      positionSecondsRef.current = currentTime;
      onProgress();
    }
  });

  useEventListener(player, 'playToEnd', () => {
    // Android also emits this for a player that has not loaded its source yet.
    if (hasFirstFrame) {
      setHasReachedEnd(true);
    }
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  const startPlayback = useEffectEvent(() => {
    onFirstFrame();
    player.play();
  });
  useEffect(() => {
    if (hasFirstFrame) {
      startPlayback();
    }
  }, [hasFirstFrame]);

  const reportEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (hasEnded) {
      reportEnd();
    }
  }, [hasEnded]);

  const reportPause = useEffectEvent(() => {
    // A player that waits for data has the status `loading`, and the caller treats that as a stall.
    if (positionSecondsRef.current > 0 && player.status === 'readyToPlay') {
      onInterrupt();
    }
  });
  useEffect(() => {
    if (isPlaying || hasReachedEnd) {
      return undefined;
    }
    const timer = setTimeout(() => reportPause(), INTERRUPTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, hasReachedEnd]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface ignores the rounded corners of its parent.
      surfaceType="textureView"
      onFirstFrameRender={() => setHasFirstFrame(true)}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
