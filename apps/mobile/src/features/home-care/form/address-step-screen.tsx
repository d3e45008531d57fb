import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH } from '@portal/contract/home-care';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/forms/text-field';
import { Screen } from '../../../ui/screen';
import { useFormDefaults } from '../home-care-queries';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

export function AddressStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, resetField } = useRequestForm().form;
  const { screenProps, header, submitStep } = useRequestStep('address');
  const lastAddress = useFormDefaults().data?.address;

  useEffect(() => {
    if (lastAddress !== undefined && !getFieldState('address').isDirty) {
      resetField('address', { defaultValue: lastAddress });
    }
  }, [lastAddress, getFieldState, resetField]);

  return (
    <Screen
      {...screenProps}
      footer={
        <Button label={t('common.continue')} onPress={() => submitStep(['address', 'notes'])} />
      }
    >
      {header}
      <TextField
        control={control}
        name="address"
        label={t('homeCare.address')}
        hint={t('homeCare.form.addressHint')}
        errorMessage={t('homeCare.form.addressError')}
        multiline
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        autoCapitalize="words"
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
    </Screen>
  );
}
