import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Control } from '@/components/Control';
import { Icon } from '@/components/Icon';
import { InputFrame } from '@/components/InputFrame';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { getJurisdictionName } from '@/domain/officeholders/jurisdictions';
import { useFontScale } from '@/hooks/use-font-scale';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { StateSheet } from './StateSheet';
import type { AddressFormController } from './use-address-form';

const MAX_STREET_LENGTH = 200;
const MAX_ZIP_LENGTH = 15;
/** At the default text size. Large text stacks the two fields. */
const ZIP_FIELD_WIDTH = 100;
const STATE_FIELD_WIDTH = 150;

interface AddressFormProps {
  form: AddressFormController;
  onSubmit: () => void;
}

export function AddressForm({ form, onSubmit }: AddressFormProps): ReactNode {
  const { fields, zipError, changeFields } = form;
  const fontScale = useFontScale();
  const zipRef = useRef<TextInput>(null);
  const [isStateSheetOpen, setIsStateSheetOpen] = useState(false);
  const stateName = fields.state === '' ? 'Choose' : getJurisdictionName(fields.state);

  function openStateSheet(): void {
    Keyboard.dismiss();
    setIsStateSheetOpen(true);
  }

  function selectState(state: string): void {
    changeFields({ state });
    setIsStateSheetOpen(false);
  }

  return (
    <>
      <Stack gap="xs">
        <AppText variant="label">Street address</AppText>
        <TextField
          label="Street address"
          placeholder="Number and street"
          value={fields.street}
          onChangeText={(street) => changeFields({ street })}
          onSubmitEditing={() => zipRef.current?.focus()}
          autoComplete="street-address"
          textContentType="streetAddressLine1"
          autoCapitalize="words"
          maxLength={MAX_STREET_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
        />
      </Stack>
      <Row gap="md" align="flex-start" wraps>
        <View style={[styles.zipField, { flexBasis: ZIP_FIELD_WIDTH * fontScale }]}>
          <AppText variant="label">ZIP code</AppText>
          <TextField
            ref={zipRef}
            label="ZIP code"
            value={fields.zip}
            hasError={zipError !== null}
            onChangeText={(zip) => changeFields({ zip })}
            onSubmitEditing={onSubmit}
            autoComplete="postal-code"
            keyboardType="number-pad"
            maxLength={MAX_ZIP_LENGTH}
          />
        </View>
        <View style={[styles.stateField, { flexBasis: STATE_FIELD_WIDTH * fontScale }]}>
          <AppText variant="label">State or territory</AppText>
          <Control label={`State or territory: ${stateName}`} onPress={openStateSheet}>
            <InputFrame>
              <AppText variant="lead" color={fields.state === '' ? colors.caption : colors.text}>
                {stateName}
              </AppText>
              <Icon name="chevron-down" size={20} color={colors.text} />
            </InputFrame>
          </Control>
        </View>
      </Row>
      {zipError !== null && <Notice kind="error" message={zipError} />}
      {isStateSheetOpen && (
        <StateSheet
          selectedState={fields.state}
          onSelect={selectState}
          onClose={() => setIsStateSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zipField: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  stateField: { flexGrow: 3, flexShrink: 1, gap: spacing.xs },
});
