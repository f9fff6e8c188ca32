import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import type { LoadErrorReason } from './use-launch';

const LOAD_ERROR_TEXTS = {
  readFailed: {
    title: 'We could not open your progress',
    message: 'Nothing was deleted. Try again. If that does not work, restart your phone.',
  },
  newerFormat: {
    title: 'Please update the app',
    message:
      'Your progress was saved by a newer version of Civics Aloud. It is safe. Update the app to open it.',
  },
};

interface LoadErrorScreenProps {
  reason: LoadErrorReason;
  onRetry: () => void;
}

export function LoadErrorScreen({ reason, onRetry }: LoadErrorScreenProps): ReactNode {
  return (
    <Screen footer={reason === 'readFailed' && <Button label="Retry" onPress={onRetry} />}>
      <EmptyState pose="hint" {...LOAD_ERROR_TEXTS[reason]} />
    </Screen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen footer={<Button label="Try again" onPress={resetErrorBoundary} />}>
      <EmptyState
        pose="hint"
        title="Something went wrong"
        message="It is not your fault, and your progress is safe."
      />
    </Screen>
  );
}
