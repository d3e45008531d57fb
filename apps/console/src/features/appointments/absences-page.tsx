import { formatDoctorName } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { Absence } from '@portal/contract/staff-schedule';
import { CalendarOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { absenceMessages } from '../../i18n/messages/absences.ts';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { NO_FILTERS, useListState } from '../../navigation/use-list-state.ts';
import { TwoLineCell, type Column } from '../../ui/data-table.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { AddAbsenceButton } from './add-absence-button.tsx';

function useColumns(): Column<Absence>[] {
  const messages = useMessages(absenceMessages);
  const labels = useMessages(appointmentMessages);
  const common = useMessages(commonMessages);
  const { formatDay } = useFormatters();

  return [
    {
      header: labels.doctor,
      renderCell: ({ doctor }) => (
        <TwoLineCell
          title={<b>{formatDoctorName(doctor)}</b>}
          detail={`${doctor.unit.name}, ${doctor.hospital.name}`}
        />
      ),
    },
    { header: messages.startDate, width: 150, renderCell: ({ startDate }) => formatDay(startDate) },
    { header: messages.endDate, width: 150, renderCell: ({ endDate }) => formatDay(endDate) },
    { header: labels.reason, renderCell: ({ reason }) => reason },
    {
      header: common.actions,
      width: 120,
      align: 'right',
      renderCell: ({ code, doctor, startDate, endDate }) => (
        <ActionButton
          appearance="row"
          triggerLabel={messages.withdraw}
          messages={messages.withdrawal}
          subject={`${formatDoctorName(doctor)}\n${formatDay(startDate)} – ${formatDay(endDate)}`}
          onConfirm={() =>
            api.callRoute(routes.importDoctorAbsences, {
              body: { items: [{ code, withdrawn: true }] },
            })
          }
        />
      ),
    },
  ];
}

export function AbsencesPage(): ReactNode {
  const messages = useMessages(absenceMessages);
  const columns = useColumns();
  const { pagination } = useListState(NO_FILTERS);
  const absences = useRouteQuery(
    routes.listDoctorAbsences,
    { query: { cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page title={messages.title} actions={<AddAbsenceButton />}>
      <Panel>
        <PagedTable
          label={messages.title}
          query={absences}
          columns={columns}
          getRowKey={({ code }) => code}
          pagination={pagination}
          emptyState={{ Icon: CalendarOff, ...messages.empty }}
        />
      </Panel>
    </Page>
  );
}
