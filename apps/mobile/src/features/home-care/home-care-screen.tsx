import type { HomeCareSummary } from '@portal/contract/home-care';
import { isActiveRequest } from '@portal/contract/home-care-status';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../ui/list-screen';
import { Section } from '../../ui/section';
import { useRequests } from './home-care-queries';
import { RequestRow } from './request-row';
import { RequestTypeTiles } from './request-type-tiles';

function sortActiveFirst(requests: HomeCareSummary[]): HomeCareSummary[] {
  return [
    ...requests.filter(isActiveRequest),
    ...requests.filter((request) => !isActiveRequest(request)),
  ];
}

export function HomeCareScreen(): ReactNode {
  const { t } = useTranslation();
  const requestsQuery = useRequests();

  return (
    <ListScreen
      title={t('shell.tabs.homeCare')}
      hasPatientData
      header={
        <Section title={t('homeCare.startRequest')}>
          <RequestTypeTiles />
        </Section>
      }
      query={{ ...requestsQuery, data: requestsQuery.data && sortActiveFirst(requestsQuery.data) }}
      isGrouped
      getSectionTitle={(request) =>
        t(isActiveRequest(request) ? 'homeCare.sections.active' : 'homeCare.sections.past')
      }
      renderItem={(request) => <RequestRow request={request} />}
      emptyState={{
        icon: ClipboardList,
        title: t('homeCare.noRequests'),
        message: t('homeCare.noRequestsHint'),
      }}
    />
  );
}
