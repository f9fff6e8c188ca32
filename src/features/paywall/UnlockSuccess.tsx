import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useModeSheetStore } from '@/hooks/app-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Long enough to read the confirmation, and for the store's own sheet to close. */
export const CONFIRMATION_DURATION_MS = 1200;

export function UnlockSuccess({ startsInterview }: { startsInterview: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const openSheet = useModeSheetStore((state) => state.openSheet);
  useAnnouncement('Unlocked. Thank you!');

  useEffect(() => {
    if (!startsInterview) {
      return undefined;
    }
    const timer = setTimeout(() => openSheet('full'), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [startsInterview, openSheet]);

  const footer = startsInterview ? (
    <Button label="Go to the interview" onPress={() => openSheet('full')} />
  ) : (
    <Button label="Continue" onPress={() => navigation.goBack()} />
  );

  return (
    <Screen header={<ScreenHeader onClose={() => navigation.goBack()} />} footer={footer}>
      <EmptyState
        pose="success"
        title="Unlocked. Thank you!"
        message="You now have unlimited interviews, with coaching on every answer."
      />
    </Screen>
  );
}
