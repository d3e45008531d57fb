import { Group, Text } from '@mantine/core';
import type { DayAppointment } from '@portal/contract/appointments';
import { formatDoctorName } from '@portal/contract/directory';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { CheckboxField } from '../../ui/forms/choice-fields.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';

export function AppointmentActions({ appointment }: { appointment: DayAppointment }): ReactNode {
  const messages = useMessages(appointmentMessages);
  const { formatDateTime } = useFormatters();

  const { patient, doctor, startsAt, status, reportedStatus } = appointment;
  const params = { appointmentId: appointment.id };
  const subject = `${patient.name}\n${formatDateTime(startsAt)} · ${formatDoctorName(doctor)}`;

  if (status === 'cancelled') {
    return (
      <Text fz={13} lh={1.3} c="dimmed" lineClamp={2}>
        {appointment.cancellationReason}
      </Text>
    );
  }

  return (
    <Group gap={6} justify="flex-end">
      {appointment.canReportAttendance && reportedStatus !== 'completed' && (
        <ActionButton
          appearance="row"
          triggerLabel={messages.arrived}
          messages={messages.attendance}
          subject={subject}
          onConfirm={() => api.callRoute(routes.reportAttendance, { params })}
        />
      )}
      {appointment.canReportNoShow && reportedStatus !== 'noShow' && (
        <ActionButton
          appearance="row"
          triggerLabel={messages.statuses.noShow}
          messages={messages.noShow}
          subject={subject}
          onConfirm={() => api.callRoute(routes.reportNoShow, { params })}
        />
      )}
      {status === 'booked' && (
        <ActionButton
          appearance="row"
          isDestructive
          triggerLabel={messages.cancel}
          messages={messages.cancellation}
          subject={subject}
          defaultValues={{ reason: '', withdrawSlot: false }}
          onConfirm={(body) =>
            api.callRoute(routes.cancelAppointmentAsBackOffice, { params, body })
          }
        >
          <TextField
            name="reason"
            label={messages.reason}
            description={messages.reasonHint}
            schema={routes.cancelAppointmentAsBackOffice.body.shape.reason}
            isMultiline
          />
          <CheckboxField name="withdrawSlot" label={messages.withdrawSlot} />
        </ActionButton>
      )}
    </Group>
  );
}
