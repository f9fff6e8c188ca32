import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { OfflineSection } from './OfflineSection';
import { PrivacySection } from './PrivacySection';
import { PurchaseSection } from './PurchaseSection';
import { TestSection } from './TestSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen isTab header={<ScreenHeader title="Settings" />}>
      <TestSection />
      <OfflineSection />
      <PurchaseSection />
      <PrivacySection />
    </Screen>
  );
}
