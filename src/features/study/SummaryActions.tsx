import { Fragment, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { TileRow } from '@/components/TileRow';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsCompact } from '@/hooks/use-is-compact';

export function SummaryActions({ onStudyAhead }: { onStudyAhead: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const Layout = useIsCompact() ? TileRow : Fragment;

  return (
    <Layout>
      <Button label="Study ahead" onPress={onStudyAhead} />
      <Button
        label="Back to Home"
        variant="secondary"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </Layout>
  );
}
