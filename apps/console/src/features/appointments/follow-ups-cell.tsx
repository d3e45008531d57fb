import { Box, Group, Stack, Text } from '@mantine/core';
import { CALL_FOLLOW_UP_MESSAGES } from '@portal/contract/call-follow-up-messages';
import { MAX_CALL_FOLLOW_UP_COUNT } from '@portal/contract/call-follow-ups';
import { routes } from '@portal/contract/route-table';
import type { ClinicianAppointment } from '@portal/contract/staff-schedule';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { TwoLineCell } from '../../ui/data-table.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { AddFollowUpButton } from './add-follow-up-button.tsx';

export function FollowUpsCell({ appointment }: { appointment: ClinicianAppointment }): ReactNode {
  const messages = useMessages(CALL_FOLLOW_UP_MESSAGES);
  const { formatDate } = useFormatters();

  const { id: appointmentId, patient, followUps } = appointment;
  const canAdd = appointment.canAddFollowUp && followUps.length < MAX_CALL_FOLLOW_UP_COUNT;

  const removeFollowUp = (followUpId: string): Promise<unknown> =>
    api.callRoute(routes.removeCallFollowUpAsBackOffice, { params: { appointmentId, followUpId } });

  return (
    <Stack gap={6} align="flex-start">
      {followUps.map(({ id, description, dueDate, tests }) => (
        <Group key={id} gap="xs" wrap="nowrap" w="100%">
          <Box flex={1} miw={0}>
            <TwoLineCell
              title={description}
              detail={[formatDate(dueDate), ...tests.map(({ name }) => name)].join(', ')}
            />
          </Box>
          <ActionButton
            appearance="row"
            isDestructive
            messages={{ ...messages.removal, errors: messages.errors }}
            subject={`${patient.name} · ${description}`}
            onConfirm={() => removeFollowUp(id)}
          />
        </Group>
      ))}
      {canAdd && patient.patientNumber && <AddFollowUpButton appointment={appointment} />}
      {canAdd && !patient.patientNumber && (
        <Text size="xs" c="dimmed">
          {messages.errors.patient_not_linked}
        </Text>
      )}
    </Stack>
  );
}
