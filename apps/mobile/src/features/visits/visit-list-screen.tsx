import { formatDoctorName } from '@portal/contract/directory';
import type { FollowUp, Visit } from '@portal/contract/visits';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../api/use-route-query';
import { openScreen } from '../../navigation/open-screen';
import { startBooking } from '../../navigation/start-booking';
import { useSelectedProfile } from '../../session/profile-context';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { FollowUpRow } from './follow-up-row';
import { usePlannedFollowUps, useVisits } from './visit-queries';

function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const { formatRelativeDate } = useRelativeTime();

  return (
    <ListRow
      {...RECORD_APPEARANCE.visit}
      title={visit.unit.name}
      subtitle={`${formatRelativeDate(visit.visitedAt)}\n${formatDoctorName(visit.doctor)}`}
      onPress={() => openScreen(`/visits/${visit.id}`)}
    >
      {visit.summary ? (
        <AppText variant="caption" numberOfLines={2}>
          {visit.summary}
        </AppText>
      ) : null}
    </ListRow>
  );
}

function PlannedFollowUps({ query }: { query: PagedQuery<FollowUp> }): ReactNode {
  const { t } = useTranslation();
  if (query.isPending || getVisibleData(query)?.length === 0) return null;

  return (
    <Section title={t('visits.plannedFollowUps')}>
      <QueryView query={query}>
        {(followUps) => (
          <ListGroup>
            {followUps.map((followUp) => (
              <FollowUpRow key={followUp.id} followUp={followUp} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('visits.moreFollowUps')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function LinkedVisitList({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const visitsQuery = useVisits();
  const followUpsQuery = usePlannedFollowUps();
  const hasVisits = Boolean(getVisibleData(visitsQuery)?.length);

  return (
    <ListScreen
      title={title}
      hasPatientData
      query={{
        ...visitsQuery,
        refetch: () => Promise.all([visitsQuery.refetch(), followUpsQuery.refetch()]),
      }}
      header={
        hasVisits && (
          <>
            <PlannedFollowUps query={followUpsQuery} />
            <AppText variant="subheading">{t('visits.pastVisits')}</AppText>
          </>
        )
      }
      isGrouped
      renderItem={(visit) => <VisitRow visit={visit} />}
      emptyState={{
        icon: Stethoscope,
        title: t('visits.emptyTitle'),
        message: t('visits.emptyMessage'),
        action: { label: t('visits.bookAppointment'), onPress: startBooking },
      }}
    />
  );
}

export function VisitListScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLinked } = useSelectedProfile();
  const title = t('visits.title');
  if (isLinked) return <LinkedVisitList title={title} />;

  // "No visits yet" could be untrue for a profile that cannot read the hospital's records.
  return (
    <Screen title={title} hasPatientData>
      <ConnectRecordsPrompt />
    </Screen>
  );
}
