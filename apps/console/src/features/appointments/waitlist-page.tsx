import { Text } from '@mantine/core';
import { formatDoctorName } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { BackOfficeWaitlistEntry } from '@portal/contract/waitlist';
import { Hourglass } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { waitlistMessages } from '../../i18n/messages/waitlist.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import { TwoLineCell, type Column } from '../../ui/data-table.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { PatientCell } from './appointment-cells.tsx';
import { DirectoryFilters, directoryFilterSchema } from './directory-filters.tsx';

function useColumns(): Column<BackOfficeWaitlistEntry>[] {
  const messages = useMessages(waitlistMessages);
  const labels = useMessages(appointmentMessages);
  const common = useMessages(commonMessages);
  const { formatDate, formatDateTime } = useFormatters();

  return [
    {
      header: common.patient.label,
      width: 210,
      renderCell: ({ patient }) => <PatientCell patient={patient} />,
    },
    { header: common.patient.phone, width: 132, renderCell: ({ patient }) => patient.accountPhone },
    {
      header: labels.doctor,
      renderCell: ({ doctor, unit, hospital }) => (
        <TwoLineCell title={formatDoctorName(doctor)} detail={`${unit.name}, ${hospital.name}`} />
      ),
    },
    {
      header: messages.request,
      width: 200,
      renderCell: ({ appointmentStartsAt, kind, position }) => (
        <TwoLineCell
          title={
            appointmentStartsAt
              ? messages.describeEarlierTime(formatDateTime(appointmentStartsAt))
              : messages.anyTime
          }
          detail={`${labels.kinds[kind]} · ${messages.position} ${position}`}
        />
      ),
    },
    {
      header: messages.since,
      width: 170,
      renderCell: ({ createdAt, lastOfferedAt }) => (
        <TwoLineCell
          title={formatDate(createdAt)}
          detail={
            lastOfferedAt ? messages.describeLastOffer(formatDate(lastOfferedAt)) : messages.noOffer
          }
        />
      ),
    },
    {
      header: common.actions,
      width: 100,
      align: 'right',
      renderCell: ({ id: waitlistEntryId, patient, doctor }) => (
        <ActionButton
          isDestructive
          appearance="row"
          triggerLabel={messages.remove}
          messages={messages.removal}
          subject={`${patient.name}\n${formatDoctorName(doctor)}`}
          onConfirm={() =>
            api.callRoute(routes.withdrawWaitlistEntryAsBackOffice, { params: { waitlistEntryId } })
          }
        />
      ),
    },
  ];
}

export function WaitlistPage(): ReactNode {
  const messages = useMessages(waitlistMessages);
  const columns = useColumns();
  const listState = useListState(directoryFilterSchema);

  const { search, filters, pagination } = listState;
  const isFiltered = [search, ...Object.values(filters)].some(Boolean);
  const entries = useRouteQuery(
    routes.listWaitlistEntriesAsBackOffice,
    { query: { ...filters, search, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page title={messages.title} subtitle={<Text c="dimmed">{messages.subtitle}</Text>}>
      <DirectoryFilters listState={listState} />
      <Panel>
        <PagedTable
          label={messages.title}
          query={entries}
          columns={columns}
          getRowKey={({ id }) => id}
          pagination={pagination}
          emptyState={{ Icon: Hourglass, ...(isFiltered ? messages.noMatch : messages.empty) }}
        />
      </Panel>
    </Page>
  );
}
