import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { formatCount } from '@/lib/format';

import { useGaps } from './use-gaps';

export function GapsCard(): ReactNode {
  const navigation = useAppNavigation();
  const gapCount = useGaps().length;

  return (
    <Card padding="rows">
      {gapCount === 0 ? (
        <ListRow
          leading={<Illustration name="trophy" />}
          title="No gaps right now"
          caption="Answers that you miss show up here"
        />
      ) : (
        <ListRow
          leading={<Illustration name="hint" />}
          title={`${formatCount(gapCount, 'answer')} to practice`}
          caption="Your interview gaps"
          onPress={() => navigation.navigate('Gaps')}
        />
      )}
    </Card>
  );
}
