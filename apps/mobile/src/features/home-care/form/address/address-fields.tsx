import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH } from '@portal/contract/home-care';
import { completeAddress, isServedAddress } from '@portal/contract/home-care-areas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../ui/forms/text-field';
import { useFormDefaults } from '../../home-care-queries';
import { useRequestForm } from '../request-draft';
import { AreaPicker } from './area-picker';
import { SavedAddressList } from './saved-address-list';

const MAX_TYPED_PHONE_LENGTH = 30;

/** Returns a function that shows the errors of `AddressFields`, and resolves to true without any. */
export function useAddressValidation(): () => Promise<boolean> {
  const { form } = useRequestForm();
  const areas = useFormDefaults().data?.areas ?? [];

  return async () => {
    const options = { shouldFocus: true };
    if (!(await form.trigger(['address', 'contactPhone', 'notes'], options))) return false;
    if (isServedAddress(form.getValues('address'), areas)) return true;

    form.setError('address', { type: 'notServed' }, options);
    return false;
  };
}

export function AddressFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useRequestForm().form;
  const { savedAddresses = [], areas = [] } = useFormDefaults().data ?? {};
  const address = useWatch({ control, name: 'address' }).trim();
  const needsArea = address !== '' && !isServedAddress(address, areas);

  function setAddress(newAddress: string): void {
    setValue('address', newAddress, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SavedAddressList addresses={savedAddresses} value={address} onChange={setAddress} />
      <TextField
        control={control}
        name="address"
        label={t('homeCare.address')}
        hint={t('homeCare.form.addressHint')}
        errorMessage={t(needsArea ? 'homeCare.form.areaError' : 'homeCare.form.addressError')}
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      {needsArea && (
        <AreaPicker areas={areas} onPick={(area) => setAddress(completeAddress(address, area))} />
      )}
      <TextField
        control={control}
        name="contactPhone"
        label={t('homeCare.form.contactPhoneLabel')}
        hint={t('homeCare.form.contactPhoneHint')}
        errorMessage={t('homeCare.form.contactPhoneError')}
        maxLength={MAX_TYPED_PHONE_LENGTH}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="notes"
        label={t('homeCare.form.notesLabel')}
        hint={t('homeCare.form.notesHint')}
        errorMessage={t('homeCare.form.notesError')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}
