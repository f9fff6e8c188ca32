import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { formatResidence } from '@/domain/officeholders/location';
import { useLocationStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function LocationCard(): ReactNode {
  const navigation = useAppNavigation();
  const location = useLocationStore((state) => state.location);

  return (
    <Card padding="rows">
      <ListRow
        leading={<Illustration name="location" />}
        title={location ? 'Your local answers' : 'Add your local answers'}
        caption={location ? formatResidence(location) : 'Governor, senators, representative'}
        onPress={() => navigation.navigate('Location')}
      />
    </Card>
  );
}
