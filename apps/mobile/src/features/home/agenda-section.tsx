import type { AgendaItem } from '@portal/contract/agenda';
import type { HomeSummary } from '@portal/contract/home';
import type { HomeCareSummary } from '@portal/contract/home-care';
import { buildRecordLink } from '@portal/contract/record-links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useConnection } from '../../offline/connection-provider';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import type { ViewableQuery } from '../../ui/query-view';
import { Section } from '../../ui/section';
import { LoadingState } from '../../ui/state-views';
import { useDoseItems } from '../agenda/agenda-queries';
import { AgendaRow } from '../agenda/agenda-row';
import { insertDoseItems } from '../agenda/dose-items';
import { useAgendaTitle } from '../agenda/use-agenda-title';
import { selectHomeItems } from './select-home-items';

interface AgendaSectionProps {
  query: ViewableQuery<AgendaItem[]>;
  /** Its `activeRequests` stay on Home while the agenda is unavailable. */
  summary: HomeSummary | undefined;
}

function convertToAgendaItem(request: HomeCareSummary, profileId: string): AgendaItem {
  const link = buildRecordLink('homeCareRequest', request.id, profileId);
  return { ...request, kind: 'homeCare', profileId, link, price: null, currency: null };
}

export function AgendaSection({ query, summary }: AgendaSectionProps): ReactNode {
  const { t } = useTranslation();
  const title = useAgendaTitle();
  const { isOnline } = useConnection();
  const { id: profileId } = useSelectedProfile();
  const doseItems = useDoseItems().filter(({ isNearest }) => isNearest);
  const agendaItems = query.data
    ? selectHomeItems(query.data, profileId, summary?.nextAppointment?.id)
    : (summary?.activeRequests ?? []).map((request) => convertToAgendaItem(request, profileId));
  const items = insertDoseItems(agendaItems, doseItems);

  // Without `summary`, Home already shows a loading or an error state.
  const isLoading = summary && !query.data && !query.error;
  const hasFailed = summary && Boolean(query.error) && (isOnline || !query.data);

  return (
    <>
      {items.length > 0 && (
        <Section
          title={title}
          action={{ label: t('common.seeAll'), onPress: () => openScreen('/agenda') }}
        >
          <ListGroup>
            {items.map((item) => (
              <AgendaRow key={item.id} item={item} />
            ))}
          </ListGroup>
        </Section>
      )}
      {isLoading && <LoadingState rowCount={1} />}
      {hasFailed && (
        <Notice tone="neutral" message={t('agenda.loadFailed')}>
          <Button variant="text" label={t('common.retry')} onPress={() => void query.refetch()} />
        </Notice>
      )}
    </>
  );
}
