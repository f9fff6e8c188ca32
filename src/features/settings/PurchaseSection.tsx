import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { PurchaseNotice } from '@/components/PurchaseNotice';
import { useEntitlementStore } from '@/hooks/app-context';
import { usePurchase } from '@/hooks/use-purchase';
import { colors, tones } from '@/theme/colors';

import { Section } from './Section';

export function PurchaseSection(): ReactNode {
  const isUnlocked = useEntitlementStore((state) => state.entitlement.lifetimePro);
  const { status, restoreUnlock } = usePurchase();
  const isRestoring = status === 'restoring';

  return (
    <Section title="Purchase">
      <Card padding="rows">
        {isUnlocked ? (
          <ListRow
            leading={<Illustration name="trophy" />}
            title="Lifetime unlock"
            caption="Thank you!"
            badge={<Pill label="Unlocked" tone={tones.success} />}
          />
        ) : (
          <ListRow
            leading={<Illustration name="lock" />}
            title="Restore purchase"
            trailing={
              isRestoring ? (
                <ActivityIndicator aria-label="Restoring" color={colors.primary} />
              ) : undefined
            }
            onPress={isRestoring ? undefined : () => void restoreUnlock()}
          />
        )}
      </Card>
      {!isUnlocked && <PurchaseNotice status={status} />}
    </Section>
  );
}
