import { Text } from '@mantine/core';
import type { DayAppointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import { useSession } from '../../session/session-context.tsx';
import { TwoLineCell, type Column } from '../../ui/data-table.tsx';
import { DayPicker } from '../../ui/day-picker.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { AppointmentActions } from './appointment-actions.tsx';
import { PatientCell, StatusCell, TimeCell } from './appointment-cells.tsx';
import { AppointmentFilters, appointmentFilterSchema } from './appointment-filters.tsx';

function useColumns(): Column<DayAppointment>[] {
  const messages = useMessages(appointmentMessages);
  const common = useMessages(commonMessages);

  return [
    { header: common.time, width: 92, renderCell: (row) => <TimeCell appointment={row} /> },
    {
      header: common.patient.label,
      width: 236,
      renderCell: (row) => <PatientCell patient={row.patient} />,
    },
    { header: common.patient.phone, width: 132, renderCell: ({ patient }) => patient.accountPhone },
    {
      header: messages.doctor,
      renderCell: ({ doctor, unit, hospital }) => (
        <TwoLineCell title={formatDoctorName(doctor)} detail={`${unit.name}, ${hospital.name}`} />
      ),
    },
    { header: common.status, width: 112, renderCell: (row) => <StatusCell appointment={row} /> },
    {
      header: common.actions,
      width: 244,
      align: 'right',
      renderCell: (row) => <AppointmentActions appointment={row} />,
    },
  ];
}

export function ReceptionDayPage(): ReactNode {
  const messages = useMessages(appointmentMessages);
  const { formatDay } = useFormatters();
  const columns = useColumns();
  const { today } = useSession();
  const listState = useListState(appointmentFilterSchema);

  const { search, pagination, setFilters } = listState;
  const { date = today, ...filters } = listState.filters;
  const isFiltered = [search, ...Object.values(filters)].some(Boolean);
  const appointments = useRouteQuery(
    routes.listAppointmentsAsBackOffice,
    { query: { ...filters, date, search, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page
      title={messages.title}
      subtitle={<Text c="dimmed">{formatDay(date)}</Text>}
      actions={<DayPicker date={date} onChange={setFilters} />}
    >
      <AppointmentFilters listState={listState} />
      <Panel>
        <PagedTable
          label={messages.title}
          query={appointments}
          columns={columns}
          getRowKey={({ id }) => id}
          pagination={pagination}
          emptyState={{ Icon: CalendarDays, ...(isFiltered ? messages.noMatch : messages.empty) }}
        />
      </Panel>
    </Page>
  );
}
