import { useEffect, useEffectEvent, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfficerPoster } from '@/components/OfficerPoster';
import { useAppContext } from '@/hooks/app-context';

/** expo-video has no stall event, so this long without progress counts as one. */
const STALL_TIMEOUT_MS = 3000;

interface VideoAttemptProps {
  videoUrl: string;
  onEnd: () => void;
  onInterrupt: () => void;
  onStall: (cause: string) => void;
}

export function VideoAttempt({
  videoUrl,
  onEnd,
  onInterrupt,
  onStall,
}: VideoAttemptProps): ReactNode {
  const { services, audioSession } = useAppContext();
  const { mediaCache, VideoClip } = services;
  const [uri, setUri] = useState<string | null>(null);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const [progressCount, countProgress] = useReducer((count: number) => count + 1, 0);
  const reportStall = useEffectEvent(onStall);

  useEffect(() => {
    let isMounted = true;
    Promise.all([mediaCache.getClipUri(videoUrl), audioSession.prepareVideo()]).then(
      ([clipUri]) => setUri(clipUri),
      () => isMounted && reportStall('download failed'),
    );
    return () => {
      isMounted = false;
    };
  }, [videoUrl, mediaCache, audioSession]);

  // The download, the first frame and each progress event restart the timer.
  useEffect(() => {
    const cause = hasFirstFrame ? 'playback timeout' : 'first frame timeout';
    const timer = setTimeout(() => reportStall(cause), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [uri, hasFirstFrame, progressCount]);

  function handleError(): void {
    mediaCache.removeClip(videoUrl);
    onStall('playback error');
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {uri !== null && (
        <VideoClip
          uri={uri}
          onFirstFrame={() => setHasFirstFrame(true)}
          onProgress={countProgress}
          onEnd={onEnd}
          onInterrupt={onInterrupt}
          onError={handleError}
        />
      )}
      {/* The video surface is black until its first frame. */}
      {!hasFirstFrame && <OfficerPoster />}
    </View>
  );
}
