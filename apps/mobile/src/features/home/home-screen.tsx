import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ProfileSwitcher } from '../family/profile-switcher';
import { useHomeSummary } from './home-queries';
import { NextAppointmentSection } from './next-appointment-section';
import { ServiceShortcuts } from './service-shortcuts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useHomeSummary();

  return (
    <Screen title={t('common.appName')} hasPatientData onRefresh={summaryQuery.refetch}>
      <ProfileSwitcher />
      <QueryView query={summaryQuery}>
        {(summary) => <NextAppointmentSection appointment={summary.nextAppointment} />}
      </QueryView>
      <ServiceShortcuts />
    </Screen>
  );
}
