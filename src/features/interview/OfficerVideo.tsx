import { useState, type ReactNode } from 'react';

import { useDiagnosticsStore } from '@/hooks/app-context';

import { VideoAttempt } from './VideoAttempt';

interface OfficerVideoProps {
  videoUrl: string;
  onEnd: () => void;
  onInterrupt: () => void;
  /** Called when the retry has stalled too. */
  onFailure: () => void;
}

/** Plays a clip once. Mount it with a new `key` to replay. */
export function OfficerVideo({
  videoUrl,
  onEnd,
  onInterrupt,
  onFailure,
}: OfficerVideoProps): ReactNode {
  const recordEvent = useDiagnosticsStore((state) => state.recordEvent);
  const [isRetry, setIsRetry] = useState(false);

  function handleStall(cause: string): void {
    if (isRetry) {
      recordEvent('videoStall', `${cause}: ${videoUrl}`);
      onFailure();
    } else {
      setIsRetry(true);
    }
  }

  return (
    <VideoAttempt
      key={String(isRetry)}
      videoUrl={videoUrl}
      onEnd={onEnd}
      onInterrupt={onInterrupt}
      onStall={handleStall}
    />
  );
}
