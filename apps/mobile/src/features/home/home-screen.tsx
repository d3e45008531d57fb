import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ProfileSwitcher } from '../family/profile-switcher';
import { ActiveRequestsSection } from '../home-care/active-requests-section';
import { LatestIndicatorsSection } from '../indicators/latest-indicators-section';
import { InboxButton } from '../notifications/inbox-button';
import { useHomeSummary } from './home-queries';
import { NextAppointmentSection } from './next-appointment-section';
import { ServiceShortcuts } from './service-shortcuts';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const summaryQuery = useHomeSummary();
  const unreadCount = summaryQuery.data?.unreadCount ?? 0;

  return (
    <Screen title={t('common.appName')} hasPatientData onRefresh={summaryQuery.refetch}>
      <Stack.Screen options={{ headerRight: () => <InboxButton unreadCount={unreadCount} /> }} />
      <ProfileSwitcher />
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            <NextAppointmentSection appointment={summary.nextAppointment} />
            <ActiveRequestsSection requests={summary.activeRequests} />
            <LatestIndicatorsSection entries={summary.latestIndicators} />
          </>
        )}
      </QueryView>
      <ServiceShortcuts />
    </Screen>
  );
}
