import type { Appointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { formatHospitalAddress } from '../../i18n/format-hospital-address';

export function AddToCalendarButton({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const { calendar, externalApps } = useDependencies();
  const profile = useSelectedProfile();
  const { kind, doctor, hospital, startsAt, endsAt } = appointment;

  const openDialog = useAsyncAction(() =>
    calendar.openEventDialog({
      title: t('appointments.calendarTitle', {
        patientName: profile.name,
        doctorName: formatDoctorName(doctor),
      }),
      location:
        kind === 'video'
          ? t('appointments.kinds.video')
          : `${hospital.name}, ${formatHospitalAddress(hospital)}`,
      startsAt,
      endsAt,
    }),
  );

  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label={t('appointments.addToCalendar')}
        onPress={openDialog.start}
      />
      {openDialog.error ? (
        <Notice tone="danger" message={t('appointments.calendarFailed')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void externalApps.openSystemSettings()}
          />
        </Notice>
      ) : null}
    </>
  );
}
