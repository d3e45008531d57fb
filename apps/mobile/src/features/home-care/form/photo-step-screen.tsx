import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { FileField } from '../../documents/file-field';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

export function PhotoStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { photoSelection } = useRequestForm();
  const { screenProps, header, submitStep } = useRequestStep('photo');

  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!photoSelection.file}
          onPress={submitStep}
        />
      }
    >
      {header}
      <FileField
        selection={photoSelection}
        sources={['camera', 'gallery']}
        label={t('homeCare.form.photoLabel')}
        hint={t('homeCare.form.photoHint')}
      />
    </Screen>
  );
}
