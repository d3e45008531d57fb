import { Group, Tabs } from '@mantine/core';
import { conversationStatusSchema, type ConversationStatus } from '@portal/contract/conversations';
import { routes } from '@portal/contract/route-table';
import type { QueuedConversation } from '@portal/contract/staff-conversations';
import { MessagesSquare } from 'lucide-react';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { clinicianMessages } from '../../i18n/messages/clinician.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { conversationMessages } from '../../i18n/messages/conversations.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { RecordLink } from '../../ui/record-link.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';

const filterSchema = z.object({ status: conversationStatusSchema.catch('awaitingReply') });

function useColumns(status: ConversationStatus): Column<QueuedConversation>[] {
  const messages = useMessages(conversationMessages);
  const common = useMessages(commonMessages);
  const { formatDateTime } = useFormatters();

  return [
    {
      header: common.patient.label,
      width: 220,
      renderCell: ({ id, patient }) => (
        <RecordLink to={`/questions/${id}`} coversRow>
          {patient.name}
        </RecordLink>
      ),
    },
    { header: common.patient.number, width: 150, renderCell: (row) => row.patient.patientNumber },
    {
      header: messages.topic,
      renderCell: ({ subjectKind, isReachable }) => (
        <Group gap="xs">
          {messages.kinds[subjectKind]}
          {!isReachable && <StatusBadge tone="neutral">{messages.unreachable}</StatusBadge>}
        </Group>
      ),
    },
    { header: messages.unit, width: 200, renderCell: ({ unit }) => unit.name },
    {
      header: messages.statusTimes[status],
      width: 180,
      renderCell: ({ statusChangedAt }) => formatDateTime(statusChangedAt),
    },
  ];
}

export function ConversationQueuePage(): ReactNode {
  const messages = useMessages(conversationMessages);
  const { noDoctor } = useMessages(clinicianMessages);
  const { filters, setFilters, pagination } = useListState(filterSchema);

  const { status } = filters;
  const columns = useColumns(status);
  const conversations = useRouteQuery(
    routes.listConversationsAsBackOffice,
    { query: { status, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page title={messages.title}>
      <Panel>
        <Tabs value={status} onChange={(value) => setFilters({ status: value })}>
          <Tabs.List h={46}>
            {conversationStatusSchema.options.map((option) => (
              <Tabs.Tab key={option} value={option} fw={600}>
                {messages.statuses[option]}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Tabs.Panel value={status}>
            <PagedTable
              label={messages.statuses[status]}
              query={conversations}
              errorOverrides={{ not_found: noDoctor }}
              columns={columns}
              getRowKey={({ id }) => id}
              pagination={pagination}
              emptyState={{ Icon: MessagesSquare, ...messages.empty }}
            />
          </Tabs.Panel>
        </Tabs>
      </Panel>
    </Page>
  );
}
