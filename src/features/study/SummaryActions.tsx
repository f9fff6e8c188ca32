import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SummaryActions({ onStudyAhead }: { onStudyAhead: () => void }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <>
      <Button label="Study ahead" onPress={onStudyAhead} />
      <Button
        label="Back to Home"
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );
}
