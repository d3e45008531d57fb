import {
  homeVisitScheduleSchema,
  type HomeCareRequest,
  type HomeVisitSchedule,
} from '@portal/contract/home-care';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useLastProfileData } from '../../session/use-last-profile-data';
import { useRelativeTime } from '../../time/use-relative-time';
import { Button } from '../../ui/button';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { getVisibleData, QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useRequest, useRescheduleRequest } from './home-care-queries';
import { ScheduleFields } from './schedule-fields';

function ScheduleForm({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { countDaysUntil } = useRelativeTime();
  const preferredDate = countDaysUntil(request.preferredDate) > 0 ? request.preferredDate : '';
  const form = useForm<HomeVisitSchedule>({
    resolver: createSchemaResolver(homeVisitScheduleSchema),
    defaultValues: { preferredDate, timeWindow: request.timeWindow },
  });
  const rescheduling = useRescheduleRequest(request, closeScreen);
  const submitForm = form.handleSubmit((schedule) => rescheduling.start(schedule));

  return (
    <Screen
      title={t('homeCare.chooseNewDate')}
      hasPatientData
      footer={
        <>
          <OutcomeNotice action={rescheduling} />
          <Button
            label={t('common.save')}
            isLoading={rescheduling.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <ScheduleFields />
      </FormProvider>
    </Screen>
  );
}

export function RescheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useRequest(requestId);

  const request = useLastProfileData(getVisibleData(requestQuery));
  if (request) return <ScheduleForm request={request} />;

  return (
    <Screen title={t('homeCare.chooseNewDate')}>
      <QueryFallback query={requestQuery} />
    </Screen>
  );
}
