import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { ScheduleFields } from '../schedule-fields';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

export function ScheduleStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { form } = useRequestForm();
  const { screenProps, header, submitStep } = useRequestStep('schedule');

  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => submitStep(['timeWindow', 'preferredDate'])}
        />
      }
    >
      {header}
      <FormProvider {...form}>
        <ScheduleFields />
      </FormProvider>
    </Screen>
  );
}
