import { SimpleGrid } from '@mantine/core';
import { routes } from '@portal/contract/route-table';
import type { AbsencePeriod } from '@portal/contract/staff-schedule';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/api.ts';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { absenceMessages } from '../../i18n/messages/absences.ts';
import { appointmentMessages } from '../../i18n/messages/appointments.ts';
import { useSession } from '../../session/session-context.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { DateField, SelectField } from '../../ui/forms/choice-fields.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { listDoctorOptions, useDoctors } from './directory-options.ts';

const DEFAULT_VALUES = { doctorCode: '', startDate: '', endDate: '', reason: '' };

function AbsenceEffect(): ReactNode {
  const messages = useMessages(absenceMessages);
  const { doctorCode = '', startDate = '', endDate = '' } = useWatch<AbsencePeriod>();
  const { data, error, refetch } = useRouteQuery(
    routes.previewDoctorAbsence,
    { query: { doctorCode, startDate, endDate } },
    { isEnabled: Boolean(doctorCode && startDate) && endDate >= startDate },
  );
  if (!data) return error && <ErrorNotice error={error} onRetry={() => void refetch()} />;

  return (
    <Notice tone={data.appointmentCount > 0 ? 'warning' : 'info'}>
      {messages.describeEffect(data.appointmentCount)}
    </Notice>
  );
}

function AbsenceFields(): ReactNode {
  const messages = useMessages(absenceMessages);
  const labels = useMessages(appointmentMessages);
  const { today } = useSession();
  const { doctors, error, refetch } = useDoctors();

  const validateEndDate = (
    endDate: string,
    { startDate = '' }: Record<string, string>,
  ): string | undefined => {
    if (endDate < startDate) return messages.endBeforeStart;
    // The list would not show such an absence.
    return endDate < today ? messages.endInPast : undefined;
  };

  return (
    <>
      {error && <ErrorNotice error={error} onRetry={refetch} />}
      <SelectField name="doctorCode" label={labels.doctor} options={listDoctorOptions(doctors)} />
      <SimpleGrid cols={2} spacing="sm">
        <DateField name="startDate" label={messages.startDate} />
        <DateField name="endDate" label={messages.endDate} validate={validateEndDate} />
      </SimpleGrid>
      <TextField
        name="reason"
        label={labels.reason}
        description={messages.reasonHint}
        schema={routes.importDoctorAbsences.itemSchema.shape.reason}
        isMultiline
      />
      <AbsenceEffect />
    </>
  );
}

export function AddAbsenceButton(): ReactNode {
  const messages = useMessages(absenceMessages);
  // One per dialog, so that a repeated request creates no second absence.
  const [code, setCode] = useState('');

  const saveAbsence = async (values: typeof DEFAULT_VALUES): Promise<void> => {
    await api.callRoute(routes.importDoctorAbsences, { body: { items: [{ ...values, code }] } });
  };

  return (
    <ActionButton
      appearance="primary"
      triggerLabel={messages.add}
      messages={messages.creation}
      defaultValues={DEFAULT_VALUES}
      onOpen={() => setCode(crypto.randomUUID())}
      onConfirm={saveAbsence}
    >
      <AbsenceFields />
    </ActionButton>
  );
}
