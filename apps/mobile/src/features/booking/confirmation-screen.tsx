import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveFlow } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AddToCalendarButton } from '../appointments/add-to-calendar-button';
import { useAppointment } from '../appointments/appointment-queries';
import { AppointmentScreen } from '../appointments/appointment-screen';
import { AppointmentSummary } from '../appointments/appointment-summary';
import { PushPermissionRequest } from '../notifications/push-permission-notice';
import { Notice } from '../../ui/notice';

export function ConfirmationScreen(): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointmentQuery = useAppointment(appointmentId);

  // This screen stays in its tab's stack, so the user can return to it after a cancellation.
  if (appointmentQuery.data && appointmentQuery.data.status !== 'booked') {
    return <AppointmentScreen />;
  }

  return (
    <Screen
      title={t('appointments.detailTitle')}
      hasPatientData
      footer={
        <Button
          label={t('common.done')}
          onPress={() => leaveFlow('/appointments?period=upcoming')}
        />
      }
    >
      <QueryView query={appointmentQuery}>
        {(appointment) => (
          <>
            <Notice
              tone="success"
              title={t('booking.booked')}
              message={t(`booking.instructions.${appointment.kind}`)}
            />
            <AppointmentSummary appointment={appointment} />
            <AddToCalendarButton appointment={appointment} />
            <PushPermissionRequest />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
