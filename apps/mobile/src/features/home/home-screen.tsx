import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '../../ui/header-options';
import { Column, Row } from '../../ui/layout';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { LoadingState } from '../../ui/state-views';
import { useHasLargeText } from '../../ui/theme';
import { useAgenda } from '../agenda/agenda-queries';
import { EmergencyCardButton } from '../emergency-card/emergency-card-button';
import { ProfileSwitcher } from '../family/profile-switcher';
import { LatestIndicatorsSection } from '../indicators/latest-indicators-section';
import { InboxButton } from '../notifications/inbox-button';
import { AgendaSection } from './agenda-section';
import { FirstStepsSection } from './first-steps-section';
import { useHomeSummary } from './home-queries';
import { MainActions } from './main-actions';
import { NextAppointmentSection } from './next-appointment-section';

function HeaderButtons({ unreadCount }: { unreadCount: number }): ReactNode {
  const renderButtons = useCallback(
    () => (
      <Row gap="xs">
        <EmergencyCardButton />
        <InboxButton unreadCount={unreadCount} />
      </Row>
    ),
    [unreadCount],
  );

  return <HeaderOptions headerRight={renderButtons} />;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const summaryQuery = useHomeSummary();
  const agendaQuery = useAgenda();
  const summary = getVisibleData(summaryQuery);
  const unreadCount = summary?.unreadCount ?? 0;

  return (
    <Column isFlexible>
      <HeaderButtons unreadCount={unreadCount} />
      <ProfileSwitcher />
      <Screen
        // With large text, the app's name does not fit beside two header buttons.
        title={t(hasLargeText ? 'shell.tabs.home' : 'common.appName')}
        hasPatientData
        onRefresh={() => Promise.all([summaryQuery.refetch(), agendaQuery.refetch()])}
      >
        <Column gap="sm">
          {summary || summaryQuery.error ? (
            <QueryView query={summaryQuery}>
              {({ nextAppointment }) => <NextAppointmentSection appointment={nextAppointment} />}
            </QueryView>
          ) : (
            <LoadingState rowCount={1} />
          )}
          <MainActions />
        </Column>
        <AgendaSection query={agendaQuery} summary={summary} />
        {summary && (
          <>
            <LatestIndicatorsSection entries={summary.latestIndicators} />
            <FirstStepsSection />
          </>
        )}
      </Screen>
    </Column>
  );
}
