import { Tabs, Text } from '@mantine/core';
import type { QueueItem } from '@portal/contract/home-care-queue';
import { FINAL_HOME_CARE_STATUSES, homeCareStatusSchema } from '@portal/contract/home-care-status';
import { routes } from '@portal/contract/route-table';
import { HandHeart } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { RecordLink } from '../../ui/record-link.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { STATUS_TONES } from './request-status-badge.tsx';
import { useVisitTime } from './use-visit-time.ts';

const filterSchema = z.object({ status: homeCareStatusSchema.catch('awaitingQuote') });

function useColumns(): Column<QueueItem>[] {
  const messages = useMessages(homeCareMessages);
  const { patient } = useMessages(commonMessages);
  const { formatDateTime, formatMoney } = useFormatters();
  const formatVisitTime = useVisitTime();

  return [
    {
      header: patient.label,
      width: 220,
      renderCell: ({ id, patientName }) => (
        <RecordLink to={`/home-care/${id}`} coversRow>
          {patientName}
        </RecordLink>
      ),
    },
    {
      header: messages.request,
      renderCell: ({ type, itemNames }) => (
        <Text truncate>
          {messages.types[type]}
          <Text span c="dimmed" ml="xs">
            {itemNames.join(', ')}
          </Text>
        </Text>
      ),
    },
    {
      header: messages.visitTime,
      width: 240,
      renderCell: formatVisitTime,
    },
    {
      header: messages.received,
      width: 160,
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    {
      header: messages.total,
      width: 140,
      align: 'right',
      renderCell: ({ price, currency }) =>
        price !== null && currency ? formatMoney(price, currency) : '–',
    },
  ];
}

function StatusTabs({ search }: { search: string }): ReactNode {
  const messages = useMessages(homeCareMessages);
  const { formatNumber } = useFormatters();
  const counts = useRouteQuery(
    routes.countHomeCareRequests,
    { query: { search } },
    { isList: true },
  );

  return (
    <Tabs.List h={46}>
      {homeCareStatusSchema.options.map((status) => {
        const count = counts.data?.items.find((item) => item.status === status)?.count;

        return (
          <Tabs.Tab
            key={status}
            value={status}
            fw={600}
            rightSection={
              count && <StatusBadge tone={STATUS_TONES[status]}>{formatNumber(count)}</StatusBadge>
            }
          >
            {messages.statuses[status]}
          </Tabs.Tab>
        );
      })}
    </Tabs.List>
  );
}

export function QueuePage(): ReactNode {
  const messages = useMessages(homeCareMessages);
  const columns = useColumns();
  const { filters, setFilters, search, setSearch, pagination } = useListState(filterSchema);

  const { status } = filters;
  const order = FINAL_HOME_CARE_STATUSES.includes(status) ? 'latestRequest' : 'earliestVisit';
  const requests = useRouteQuery(
    routes.listHomeCareRequestsAsBackOffice,
    { query: { status, order, search, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page
      title={messages.title}
      actions={<SearchInput label={messages.search} value={search} onChange={setSearch} />}
    >
      <Panel>
        <Tabs value={status} onChange={(value) => setFilters({ status: value })}>
          <StatusTabs search={search} />
          <Tabs.Panel value={status}>
            <PagedTable
              label={messages.statuses[status]}
              query={requests}
              columns={columns}
              getRowKey={({ id }) => id}
              pagination={pagination}
              emptyState={{ Icon: HandHeart, ...(search ? messages.noMatch : messages.empty) }}
            />
          </Tabs.Panel>
        </Tabs>
      </Panel>
    </Page>
  );
}
