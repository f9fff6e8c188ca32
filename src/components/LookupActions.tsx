import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';

import { Button } from './Button';
import { TileRow } from './TileRow';

interface LookupActionsProps {
  /** Called on Skip, and on return from the lookup while this component is still mounted. */
  onDone: () => void;
}

/** The choice that Study and a round offer on the first local question. */
export function LookupActions({ onDone }: LookupActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const hasOpenedLookupRef = useRef(false);

  const handleFocus = useEffectEvent(() => {
    if (hasOpenedLookupRef.current) {
      onDone();
    }
  });

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  function openLookup(): void {
    hasOpenedLookupRef.current = true;
    navigation.navigate('Location');
  }

  return (
    <TileRow>
      <Button label="Skip" variant="secondary" onPress={onDone} />
      <Button label="Look it up" onPress={openLookup} />
    </TileRow>
  );
}
