import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { useFormDefaults } from '../home-care-queries';
import { AddressFields, useAddressValidation } from './address/address-fields';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

const PREFILLED_FIELD_NAMES = ['address', 'contactPhone'] as const;

export function AddressStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { getFieldState, getValues, resetField } = useRequestForm().form;
  const { screenProps, header, submitStep } = useRequestStep('address');
  const validateAddress = useAddressValidation();
  const defaults = useFormDefaults().data;

  useEffect(() => {
    if (!defaults) return;

    for (const name of PREFILLED_FIELD_NAMES) {
      // resetField also clears the error, which must stay when the value does not change.
      const isPrefilled = getValues(name) === defaults[name];
      if (!isPrefilled && !getFieldState(name).isDirty)
        resetField(name, { defaultValue: defaults[name] });
    }
  }, [defaults, getFieldState, getValues, resetField]);

  async function submitAddress(): Promise<void> {
    if (await validateAddress()) submitStep();
  }

  return (
    <Screen
      {...screenProps}
      footer={<Button label={t('common.continue')} onPress={() => void submitAddress()} />}
    >
      {header}
      <AddressFields />
    </Screen>
  );
}
