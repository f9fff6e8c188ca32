import { useEffect, useState } from 'react';

import { parseZipCode } from '@/domain/districts/zip-code';
import { useAppContext } from '@/hooks/app-context';

/** It exists only in this screen's memory. */
export interface Address {
  street: string;
  zip: string;
  state: string;
}

export interface AddressFormController {
  fields: Address;
  zipError: string | null;

  changeFields: (changes: Partial<Address>) => void;
  /** Returns null, and shows the error, for an invalid ZIP code. `state` is empty unless chosen. */
  validateAddress: () => Address | null;
}

export function useAddressForm(onChange: () => void): AddressFormController {
  const { districtLookup } = useAppContext().services;
  const [typedFields, setTypedFields] = useState<Address>({ street: '', zip: '', state: '' });
  const [suggestedState, setSuggestedState] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const zip = parseZipCode(typedFields.zip);
  const fields = { ...typedFields, state: typedFields.state || suggestedState };

  useEffect(() => {
    if (zip !== null) {
      // Without a suggestion the user chooses the state, and the lookup reports any failure.
      districtLookup.findStates(zip).then(
        ([state = '']) => setSuggestedState(state),
        () => setSuggestedState(''),
      );
    }
  }, [districtLookup, zip]);

  return {
    fields,
    zipError:
      showsErrors && zip === null ? 'A ZIP code has 5 digits. Type all 5, like 00901.' : null,

    changeFields(changes) {
      // Autofill changes several fields before the next render.
      setTypedFields((currentFields) => ({ ...currentFields, ...changes }));
      onChange();
    },
    validateAddress() {
      setShowsErrors(zip === null);
      return zip === null ? null : { ...typedFields, zip };
    },
  };
}
