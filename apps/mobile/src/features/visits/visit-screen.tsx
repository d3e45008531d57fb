import { getDocumentTitle } from '@portal/contract/documents';
import type { FollowUp, Visit } from '@portal/contract/visits';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ListGroup, ListRow } from '../../ui/list-row';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StartConversationButton } from '../conversations/start-conversation-button';
import { FollowUpRow } from './follow-up-row';
import { VisitHeading } from './visit-heading';
import { useVisit } from './visit-queries';
import { Button } from '../../ui/button';
import { startDateSelection } from '../../navigation/start-booking';

function FollowUpSection({
  title,
  followUps,
}: {
  title: string;
  followUps: FollowUp[];
}): ReactNode {
  if (followUps.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {followUps.map((followUp) => (
          <FollowUpRow key={followUp.id} followUp={followUp} />
        ))}
      </ListGroup>
    </Section>
  );
}

function VisitDetails({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { summary, documents, followUps } = visit;

  return (
    <>
      <Card>
        <VisitHeading visit={visit} />
      </Card>

      <FollowUpSection
        title={t('visits.plannedFollowUps')}
        followUps={followUps.filter(({ status }) => status === 'planned')}
      />

      <Section title={t('visits.diagnoses')}>
        <Card>
          <AppText selectable>{summary || t('visits.noSummary')}</AppText>
        </Card>
      </Section>

      {documents.length > 0 && (
        <Section title={t('visits.documents')}>
          <ListGroup>
            {documents.map(({ id, category, date, ...details }) => (
              <ListRow
                key={id}
                {...RECORD_APPEARANCE.document}
                title={getDocumentTitle(details, t(`documents.categories.${category}`))}
                subtitle={formatDate(date)}
                onPress={() => openScreen(`/records/${id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}

      <FollowUpSection
        title={t('visits.followUps')}
        followUps={followUps.filter(({ status }) => status !== 'planned')}
      />

      <StartConversationButton
        subject={{
          subjectKind: 'visit',
          subjectId: visit.id,
          name: `${visit.unit.name}, ${formatDate(visit.visitedAt)}`,
          unitId: visit.unit.id,
        }}
      />
    </>
  );
}

export function VisitScreen(): ReactNode {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visitQuery = useVisit(visitId);
  const doctor = getVisibleData(visitQuery)?.doctor;

  return (
    <Screen
      title={t('visits.detailTitle')}
      hasPatientData
      onRefresh={visitQuery.refetch}
      footer={
        doctor && (
          <Button
            label={t('appointments.bookAgain')}
            onPress={() => startDateSelection(doctor, 'inPerson')}
          />
        )
      }
    >
      <QueryView query={visitQuery}>{(visit) => <VisitDetails visit={visit} />}</QueryView>
    </Screen>
  );
}
