import { useState, type ReactNode } from 'react';

import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useSettingsStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { colors } from '@/theme/colors';

import { DeleteDataDialog } from './DeleteDataDialog';
import { RowIcon } from './RowIcon';
import { Section } from './Section';
import { Toggle } from './Toggle';

export function PrivacySection(): ReactNode {
  const navigation = useAppNavigation();
  const isDiagnosticsEnabled = useSettingsStore((state) => state.settings.diagnosticsEnabled);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Section title="Privacy">
      <RowGroup>
        <ListRow
          leading={<Illustration name="privacy" />}
          title="Diagnostics"
          caption="Kept on this phone only"
          trailing={
            <Toggle
              label="Diagnostics"
              isOn={isDiagnosticsEnabled}
              onChange={(diagnosticsEnabled) => updateSettings({ diagnosticsEnabled })}
            />
          }
        />
        <ListRow
          leading={<RowIcon name="pulse" />}
          title="See diagnostics"
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListRow
          leading={<Illustration name="capitol" />}
          title="About and disclaimer"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          leading={<RowIcon name="trash" color={colors.danger} />}
          title="Delete all data"
          titleColor={colors.danger}
          hasChevron={false}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </RowGroup>
      {isDeleteDialogOpen && <DeleteDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Section>
  );
}
