import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startBooking } from '../../navigation/start-booking';
import { Button } from '../../ui/button';
import { SegmentedTabs } from '../../ui/choices';
import { Column } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { ConnectRecordsRow } from '../patients/connect-records-row';
import { AppointmentCard } from './appointment-card';
import { useAppointments } from './appointment-queries';
import { LastDoctorCard } from './last-visit';
import { WaitlistSection } from './waitlist/waitlist-section';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentListScreen(): ReactNode {
  const { t } = useTranslation();
  const period = useLocalSearchParams().period === 'past' ? 'past' : 'upcoming';
  const appointmentsQuery = useAppointments(period);

  return (
    <ListScreen
      title={t('shell.tabs.appointments')}
      hasPatientData
      header={
        <>
          <SegmentedTabs
            options={PERIODS.map((value) => ({ value, label: t(`appointments.${value}.label`) }))}
            value={period}
            onChange={(value) => router.setParams({ period: value })}
          />
          <ConnectRecordsRow subtitle={t('appointments.connectHint')} />
        </>
      }
      query={appointmentsQuery}
      renderItem={(appointment) => <AppointmentCard appointment={appointment} />}
      endContent={
        period === 'upcoming' ? (
          <Column gap="lg">
            <WaitlistSection />
            <LastDoctorCard />
          </Column>
        ) : undefined
      }
      emptyState={{
        icon: CalendarDays,
        title: t(`appointments.${period}.emptyTitle`),
        message: t(`appointments.${period}.emptyMessage`),
      }}
      footer={<Button icon={Plus} label={t('booking.title')} onPress={startBooking} />}
    />
  );
}
