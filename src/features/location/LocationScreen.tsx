import { useRef, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootStackScreenProps } from '@/lib/routes';

import { AddressForm } from './AddressForm';
import { LocationActions } from './LocationActions';
import { LookupOutcome } from './LookupOutcome';
import { useAddressForm } from './use-address-form';
import { useDistrictLookup } from './use-district-lookup';

export function LocationScreen({ navigation }: RootStackScreenProps<'Location'>): ReactNode {
  const lookup = useDistrictLookup();
  const form = useAddressForm(lookup.editAddress);
  const scrollRef = useRef<ScrollView>(null);
  const phaseName = lookup.phase.name;

  function submitAddress(): void {
    const address = form.validateAddress();
    if (address) {
      Keyboard.dismiss();
      void lookup.lookUpAddress(address);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Your local answers" onBack={() => navigation.goBack()} />}
      footer={<LocationActions lookup={lookup} onSubmit={submitAddress} />}
      scrollRef={scrollRef}
    >
      {phaseName !== 'saved' && (
        <>
          <AppText>
            Four answers depend on where you live. Your address stays on this phone.
          </AppText>
          <AddressForm form={form} onSubmit={submitAddress} />
        </>
      )}
      {phaseName !== 'editing' && phaseName !== 'searching' && (
        // On a small phone the outcome is below the visible area.
        <View
          key={phaseName}
          onLayout={({ nativeEvent }) => scrollRef.current?.scrollTo({ y: nativeEvent.layout.y })}
        >
          <LookupOutcome lookup={lookup} />
        </View>
      )}
    </Screen>
  );
}
