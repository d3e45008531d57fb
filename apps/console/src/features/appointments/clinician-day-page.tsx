import { Button, Text } from '@mantine/core';
import { CALL_FOLLOW_UP_MESSAGES } from '@portal/contract/call-follow-up-messages';
import { routes } from '@portal/contract/route-table';
import type { ClinicianAppointment } from '@portal/contract/staff-schedule';
import { Stethoscope, Video } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { clinicianMessages } from '../../i18n/messages/clinician.ts';
import { commonMessages } from '../../i18n/messages/common.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import { useSession } from '../../session/session-context.tsx';
import type { Column } from '../../ui/data-table.tsx';
import { dayFilterSchema, DayPicker } from '../../ui/day-picker.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { PatientCell, StatusCell, TimeCell } from './appointment-cells.tsx';
import { FollowUpsCell } from './follow-ups-cell.tsx';

const SHARED_KINDS = ['summaries', 'indicators', 'labReports', 'documents'] as const;

type Call = NonNullable<ClinicianAppointment['call']>;

function listSharedKinds({ sharedCounts }: Call): (typeof SHARED_KINDS)[number][] {
  return SHARED_KINDS.filter((kind) => sharedCounts[kind] > 0);
}

function SharedItemsCell({ call }: { call: Call }): ReactNode {
  const messages = useMessages(clinicianMessages);
  const kinds = listSharedKinds(call);
  if (kinds.length === 0) return <Text c="dimmed">{messages.nothingShared}</Text>;

  return kinds.map((kind) => (
    <Text key={kind} lh={1.3}>{`${messages.sharedKinds[kind]}: ${call.sharedCounts[kind]}`}</Text>
  ));
}

/** The call page shows the shared items, also before the call opens. */
function CallButton({ appointmentId, call }: { appointmentId: string; call: Call }): ReactNode {
  const messages = useMessages(clinicianMessages);
  if (!call.isOpen && listSharedKinds(call).length === 0) return null;

  return (
    <Button
      component={Link}
      to={`/my-day/${appointmentId}/call`}
      target="_blank"
      size="compact-sm"
      variant={call.isOpen ? 'filled' : 'default'}
      leftSection={call.isOpen && <Video size={16} />}
    >
      {call.isOpen ? messages.join : messages.prepare}
    </Button>
  );
}

function useColumns(): Column<ClinicianAppointment>[] {
  const messages = useMessages(clinicianMessages);
  const common = useMessages(commonMessages);
  const followUpMessages = useMessages(CALL_FOLLOW_UP_MESSAGES);

  return [
    { header: common.time, width: 92, renderCell: (row) => <TimeCell appointment={row} /> },
    {
      header: common.patient.label,
      width: 190,
      renderCell: (row) => <PatientCell patient={row.patient} />,
    },
    {
      header: messages.reason,
      renderCell: ({ reason }) => (
        <Text lh={1.3} className="user-text">
          {reason}
        </Text>
      ),
    },
    {
      header: messages.shared,
      width: 140,
      renderCell: ({ call }) => call && <SharedItemsCell call={call} />,
    },
    {
      header: followUpMessages.title,
      width: 240,
      renderCell: (row) => <FollowUpsCell appointment={row} />,
    },
    { header: common.status, width: 112, renderCell: (row) => <StatusCell appointment={row} /> },
    {
      header: common.actions,
      width: 170,
      align: 'right',
      renderCell: ({ id, call }) => call && <CallButton appointmentId={id} call={call} />,
    },
  ];
}

export function ClinicianDayPage(): ReactNode {
  const messages = useMessages(clinicianMessages);
  const { empty } = useMessages(appointmentMessages);
  const { formatDay } = useFormatters();
  const columns = useColumns();
  const { today } = useSession();
  const { filters, setFilters, pagination } = useListState(dayFilterSchema);

  const { date = today } = filters;
  const appointments = useRouteQuery(
    routes.listClinicianAppointments,
    { query: { date, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page
      title={messages.title}
      subtitle={<Text c="dimmed">{formatDay(date)}</Text>}
      actions={<DayPicker date={date} onChange={setFilters} />}
    >
      <Panel>
        <PagedTable
          label={messages.title}
          query={appointments}
          errorOverrides={{ not_found: messages.noDoctor }}
          columns={columns}
          getRowKey={({ id }) => id}
          pagination={pagination}
          emptyState={{ Icon: Stethoscope, ...empty }}
        />
      </Panel>
    </Page>
  );
}
