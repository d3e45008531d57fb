import { Text } from '@mantine/core';
import { formatActorName, type AuditEntry } from '@portal/contract/access-log';
import { RECORD_KIND_NAMES } from '@portal/contract/record-kinds';
import { routes } from '@portal/contract/route-table';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useLanguage, useMessages } from '../../i18n/language-context.tsx';
import { auditLogMessages } from '../../i18n/messages/audit-log.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import { TwoLineCell, type Column } from '../../ui/data-table.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { AuditFilters, auditFilterSchema } from './audit-filters.tsx';

function AuditedPatientCell({
  entry: { patient, isConfidential },
}: {
  entry: AuditEntry;
}): ReactNode {
  const messages = useMessages(auditLogMessages);
  const common = useMessages(commonMessages);

  if (!patient)
    return (
      <Text c="dimmed">{isConfidential ? messages.confidential : messages.deletedPatient}</Text>
    );

  return (
    <TwoLineCell title={patient.name} detail={patient.patientNumber ?? common.patient.notLinked} />
  );
}

function useColumns(): Column<AuditEntry>[] {
  const messages = useMessages(auditLogMessages);
  const common = useMessages(commonMessages);
  const recordKindNames = useMessages(RECORD_KIND_NAMES);
  const { language } = useLanguage();
  const { formatDateTime } = useFormatters();

  return [
    { header: common.time, width: 164, renderCell: ({ occurredAt }) => formatDateTime(occurredAt) },
    {
      header: messages.actor,
      width: 220,
      renderCell: (entry) => (
        <TwoLineCell
          title={<b>{formatActorName(entry, language)}</b>}
          detail={messages.actorKinds[entry.actorKind]}
        />
      ),
    },
    {
      header: common.patient.label,
      width: 200,
      renderCell: (entry) => <AuditedPatientCell entry={entry} />,
    },
    {
      header: messages.action,
      width: 104,
      renderCell: ({ action }) => (
        <StatusBadge tone={action === 'read' ? 'neutral' : 'warning'}>
          {messages.actions[action]}
        </StatusBadge>
      ),
    },
    {
      header: messages.recordKind,
      renderCell: ({ recordKind, route }) => (
        <TwoLineCell title={recordKindNames[recordKind]} detail={route} />
      ),
    },
  ];
}

export function AuditLogPage(): ReactNode {
  const messages = useMessages(auditLogMessages);
  const columns = useColumns();
  const listState = useListState(auditFilterSchema);

  const { search: patientNumber, pagination } = listState;
  const { actorName, ...filters } = listState.filters;
  const query = { ...filters, search: actorName, patientNumber: patientNumber || undefined };
  const isFiltered = Object.values(query).some(Boolean);
  const entries = useRouteQuery(
    routes.listAuditEntries,
    { query: { ...query, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page title={messages.title} subtitle={<Text c="dimmed">{messages.note}</Text>}>
      <AuditFilters listState={listState} />
      <Panel>
        <PagedTable
          label={messages.title}
          query={entries}
          columns={columns}
          getRowKey={({ id }) => id}
          pagination={pagination}
          emptyState={{ Icon: ScrollText, ...(isFiltered ? messages.noMatch : messages.empty) }}
        />
      </Panel>
    </Page>
  );
}
