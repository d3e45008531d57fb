import { Pill } from '@mantine/core';
import { addDays } from '@portal/contract/calendar-dates';
import { CALL_FOLLOW_UP_MESSAGES } from '@portal/contract/call-follow-up-messages';
import { MAX_FOLLOW_UP_DAYS_AHEAD, newFollowUpSchema } from '@portal/contract/call-follow-ups';
import type { NamedTest } from '@portal/contract/home-care-catalogue';
import { routes } from '@portal/contract/route-table';
import type { ClinicianAppointment } from '@portal/contract/staff-schedule';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { useSession } from '../../session/session-context.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { DateField } from '../../ui/forms/choice-fields.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { TestPicker } from '../home-care/test-picker.tsx';

interface FollowUpValues {
  description: string;
  dueDate: string;
  tests: NamedTest[];
}

const DEFAULT_VALUES: FollowUpValues = { description: '', dueDate: '', tests: [] };

function TestsField(): ReactNode {
  const messages = useMessages(CALL_FOLLOW_UP_MESSAGES);
  const { field } = useController<FollowUpValues, 'tests'>({ name: 'tests' });
  const tests = field.value;

  return (
    <>
      <TestPicker
        canPick={({ code }) => tests.every((test) => test.code !== code)}
        onPick={(test) => field.onChange([...tests, test])}
      />
      <Pill.Group size="md">
        {tests.map(({ code, name }) => (
          <Pill
            key={code}
            withRemoveButton
            // By default, Mantine hides this button from the keyboard and from screen readers.
            removeButtonProps={{
              'aria-label': messages.removeTest(name),
              'aria-hidden': false,
              tabIndex: 0,
            }}
            onRemove={() => field.onChange(tests.filter((test) => test.code !== code))}
          >
            {name}
          </Pill>
        ))}
      </Pill.Group>
    </>
  );
}

export function AddFollowUpButton({
  appointment,
}: {
  appointment: ClinicianAppointment;
}): ReactNode {
  const messages = useMessages(CALL_FOLLOW_UP_MESSAGES);
  const { today } = useSession();
  // One per dialog, so that a repeated request creates no second follow-up.
  const [id, setId] = useState('');

  const validateDueDate = (date: string): string | undefined =>
    date < today || date > addDays(today, MAX_FOLLOW_UP_DAYS_AHEAD)
      ? messages.invalidDueDate
      : undefined;

  const addFollowUp = async ({ tests, ...values }: FollowUpValues): Promise<void> => {
    await api.callRoute(routes.addCallFollowUpAsBackOffice, {
      params: { appointmentId: appointment.id },
      body: { ...values, id, testCodes: tests.map(({ code }) => code) },
    });
  };

  return (
    <ActionButton
      appearance="row"
      messages={{ ...messages.addition, errors: messages.errors }}
      subject={appointment.patient.name}
      defaultValues={DEFAULT_VALUES}
      onOpen={() => setId(crypto.randomUUID())}
      onConfirm={addFollowUp}
    >
      <TextField
        name="description"
        label={messages.description}
        schema={newFollowUpSchema.shape.description}
      />
      <DateField name="dueDate" label={messages.dueDate} validate={validateDueDate} />
      <TestsField />
    </ActionButton>
  );
}
