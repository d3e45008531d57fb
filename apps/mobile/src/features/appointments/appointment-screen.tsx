import { isUpcomingAppointment, type Appointment } from '@portal/contract/appointments';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startBooking } from '../../navigation/start-booking';
import { useNow } from '../../time/use-now';
import { Button } from '../../ui/button';
import { ContactButtons } from '../../ui/contact-buttons';
import { DetailRow } from '../../ui/detail-row';
import { Notice } from '../../ui/notice';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { formatHospitalAddress } from '../directory/format-hospital-address';
import { SharingSection } from '../sharing/sharing-section';
import { AppointmentActions } from './appointment-actions';
import { AppointmentBadge } from './appointment-badge';
import { useAppointment } from './appointment-queries';
import { AppointmentSummary } from './appointment-summary';
import { JoinCallButton } from './join-call-button';

function AppointmentDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { kind, hospital, cancelledBy, cancellationReason } = appointment;
  const isUpcoming = isUpcomingAppointment(appointment, useNow());

  return (
    <>
      <AppointmentBadge appointment={appointment} />
      {cancelledBy === 'hospital' && (
        <Notice
          tone="neutral"
          title={t('appointments.cancelledByHospital')}
          message={cancellationReason ?? ''}
        />
      )}

      <AppointmentSummary appointment={appointment}>
        {kind === 'inPerson' && (
          <>
            <DetailRow label={t('directory.address')} value={formatHospitalAddress(hospital)} />
            <ContactButtons facility={hospital} />
          </>
        )}
      </AppointmentSummary>

      {isUpcoming && kind === 'video' && <SharingSection appointment={appointment} />}
      {isUpcoming ? (
        <AppointmentActions appointment={appointment} />
      ) : (
        <Button variant="secondary" label={t('appointments.bookAnother')} onPress={startBooking} />
      )}
    </>
  );
}

export function AppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const appointmentQuery = useAppointment(appointmentId);

  const visibleAppointment = getVisibleData(appointmentQuery);
  const hasCall = visibleAppointment?.kind === 'video' && visibleAppointment.status === 'booked';

  return (
    <Screen
      title={t('appointments.detailTitle')}
      hasPatientData
      onRefresh={appointmentQuery.refetch}
      footer={hasCall && <JoinCallButton appointment={visibleAppointment} />}
    >
      <QueryView query={appointmentQuery}>
        {(appointment) => <AppointmentDetails appointment={appointment} />}
      </QueryView>
    </Screen>
  );
}
