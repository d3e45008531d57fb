import { isUpcomingAppointment, type Appointment } from '@portal/contract/appointments';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startRebooking } from '../../navigation/start-booking';
import { useNow } from '../../time/use-now';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ContactButtons } from '../../ui/contact-buttons';
import { DetailRow } from '../../ui/detail-row';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SharingSection } from '../sharing/sharing-section';
import { AppointmentActions } from './appointment-actions';
import { useAppointment } from './appointment-queries';
import { AppointmentStatus } from './appointment-status';
import { AppointmentSummary } from './appointment-summary';
import { JoinCallButton } from './join-call-button';
import { NewTimeOffer } from './new-time-offer';

function AppointmentDetails({
  appointment,
  isUpcoming,
}: {
  appointment: Appointment;
  isUpcoming: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, hospital, reason, instructions, cancelledBy, cancellationReason } = appointment;

  return (
    <>
      {cancelledBy === 'hospital' && (
        <>
          <Notice
            tone="warning"
            title={t('appointments.cancelledByHospital')}
            message={cancellationReason ?? t('appointments.newTimeHint')}
          />
          <NewTimeOffer appointment={appointment} />
        </>
      )}
      {isUpcoming && instructions !== '' && (
        <Notice title={t('appointments.instructions')} message={instructions} />
      )}
      <Column gap="sm">
        <AppointmentSummary
          appointment={appointment}
          isPast={!isUpcoming}
          status={<AppointmentStatus appointment={appointment} />}
        />
        {kind === 'inPerson' && <ContactButtons facility={hospital} />}
      </Column>
      {reason ? (
        <Card>
          <DetailRow label={t('appointments.reason')} value={reason} />
        </Card>
      ) : null}

      {isUpcoming && kind === 'video' && <SharingSection appointment={appointment} />}
      {isUpcoming && <AppointmentActions appointment={appointment} />}
    </>
  );
}

export function AppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointmentQuery = useAppointment(appointmentId);
  const now = useNow();

  const visibleAppointment = getVisibleData(appointmentQuery);
  const isUpcoming =
    visibleAppointment !== undefined && isUpcomingAppointment(visibleAppointment, now);

  function renderMainAction(appointment: Appointment): ReactNode {
    const { kind, cancelledBy } = appointment;
    if (isUpcoming) return kind === 'video' && <JoinCallButton appointment={appointment} />;

    return (
      <Button
        label={t(
          cancelledBy === 'hospital' ? 'appointments.chooseOtherTime' : 'appointments.bookAgain',
        )}
        onPress={() => startRebooking(appointment)}
      />
    );
  }

  return (
    <Screen
      title={t('appointments.detailTitle')}
      hasPatientData
      onRefresh={appointmentQuery.refetch}
      footer={visibleAppointment && renderMainAction(visibleAppointment)}
    >
      <QueryView query={appointmentQuery}>
        {(appointment) => <AppointmentDetails appointment={appointment} isUpcoming={isUpcoming} />}
      </QueryView>
    </Screen>
  );
}
