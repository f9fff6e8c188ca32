import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { TileRow } from '@/components/TileRow';
import { createLocation, type Residence } from '@/domain/officeholders/location';
import { useAppContext, useLocationStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOfficeholders } from '@/hooks/use-officeholders';

import type { LookupController } from './use-district-lookup';

interface LocationActionsProps {
  lookup: LookupController;
  onSubmit: () => void;
}

export function LocationActions({
  lookup: { phase, editAddress },
  onSubmit,
}: LocationActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock } = useAppContext().services;
  const officeholders = useOfficeholders();
  const hasLocation = useLocationStore((state) => state.location !== null);
  const saveLocation = useLocationStore((state) => state.saveLocation);

  function saveResidence(residence: Residence | null): void {
    saveLocation(residence && createLocation(residence, officeholders, clock.getNow()));
    navigation.goBack();
  }

  function renderMainButton(): ReactNode {
    switch (phase.name) {
      case 'saved':
        return <Button label="Change" onPress={editAddress} />;
      case 'found':
        return <Button label="Save" onPress={() => saveResidence(phase.residence)} />;
      case 'choosing':
        return (
          <Button
            label="I’m not sure"
            variant="secondary"
            onPress={() => saveResidence({ state: phase.state, district: null })}
          />
        );
      case 'failed':
        return <Button label="Retry" onPress={onSubmit} />;
      default:
        return <Button label="Look up" isLoading={phase.name === 'searching'} onPress={onSubmit} />;
    }
  }

  return (
    <TileRow>
      {phase.name === 'saved' ? (
        <Button label="Remove" variant="secondary" onPress={() => saveResidence(null)} />
      ) : (
        <Button
          label={hasLocation ? 'Cancel' : 'Skip'}
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      )}
      {renderMainButton()}
    </TileRow>
  );
}
