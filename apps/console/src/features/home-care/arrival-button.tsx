import { SimpleGrid } from '@mantine/core';
import { addDays } from '@portal/contract/calendar-dates';
import type { ArrivalChange } from '@portal/contract/home-care';
import {
  convertToPlannedArrival,
  MAX_ARRIVAL_DAYS_AHEAD,
  type PlannedArrival,
} from '@portal/contract/home-care-schedule';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { arrivalMessages } from '../../i18n/messages/arrival.ts';
import { useSession } from '../../session/session-context.tsx';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { DateField, TimeField } from '../../ui/forms/choice-fields.tsx';
import { NoteField } from './note-field.tsx';
import type { RequestProps } from './request-props.ts';

/** The server takes a move to `confirmedArrival` for a repeated request, and would drop its note. */
function ArrivalFields({ confirmedArrival }: { confirmedArrival?: PlannedArrival }): ReactNode {
  const messages = useMessages(arrivalMessages);
  const { today } = useSession();

  const validateDate = (date: string): string | undefined =>
    date < today || date > addDays(today, MAX_ARRIVAL_DAYS_AHEAD)
      ? messages.invalidDate(MAX_ARRIVAL_DAYS_AHEAD)
      : undefined;

  const validateEndTime = (
    endTime: string,
    { date, startTime = '' }: Record<string, string>,
  ): string | undefined => {
    if (endTime <= startTime) return messages.endBeforeStart;

    const isUnchanged =
      date === confirmedArrival?.date &&
      startTime === confirmedArrival?.startTime &&
      endTime === confirmedArrival.endTime;
    return isUnchanged ? messages.unchanged : undefined;
  };

  // With the initial focus on the date, its calendar would cover the times.
  return (
    <>
      <DateField name="date" label={messages.date} validate={validateDate} />
      <SimpleGrid cols={2} spacing="sm">
        <TimeField name="startTime" label={messages.startTime} hasInitialFocus />
        <TimeField name="endTime" label={messages.endTime} validate={validateEndTime} />
      </SimpleGrid>
      <NoteField />
    </>
  );
}

/** Confirms a submitted request, or moves a confirmed one. */
export function ArrivalButton({ request, subject }: RequestProps & { subject: string }): ReactNode {
  const messages = useMessages(arrivalMessages);
  const { id: requestId, status, preferredDate, preferredHours } = request;
  if (status !== 'submitted' && status !== 'confirmed') return null;

  const params = { requestId };
  const currentArrival = request.arrival
    ? convertToPlannedArrival(request.arrival)
    : { date: preferredDate, ...preferredHours };

  const saveArrival = ({ note, ...arrival }: ArrivalChange): Promise<unknown> =>
    status === 'confirmed'
      ? api.callRoute(routes.moveHomeVisit, { params, body: { ...arrival, note } })
      : api.callRoute(routes.changeHomeCareStatus, {
          params,
          body: { status: 'confirmed', arrival, note },
        });

  // The key closes the dialog when the patient or a colleague changes the time that it started from.
  return (
    <ActionButton
      key={JSON.stringify([status, currentArrival])}
      appearance={status === 'confirmed' ? 'secondary' : 'primary'}
      messages={status === 'confirmed' ? messages.move : messages.confirmation}
      subject={subject}
      defaultValues={{ ...currentArrival, note: '' }}
      onConfirm={saveArrival}
    >
      <ArrivalFields confirmedArrival={request.arrival ? currentArrival : undefined} />
    </ActionButton>
  );
}
