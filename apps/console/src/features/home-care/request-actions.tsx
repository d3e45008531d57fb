import { canChangeStatus, type HomeCareStatus } from '@portal/contract/home-care-status';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { paymentMessages } from '../../i18n/messages/payments.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';
import { ArrivalButton } from './arrival-button.tsx';
import { NoteField, noteSchema } from './note-field.tsx';
import type { RequestProps } from './request-props.ts';
import { useVisitTime } from './use-visit-time.ts';

const PROGRESS_STATUSES = ['onTheWay', 'completed'] as const;

function SettlementButton({ request }: RequestProps): ReactNode {
  const messages = useMessages(paymentMessages);
  const { formatMoney } = useFormatters();

  const { id: requestId, status, patient, price, currency } = request;
  if (!canChangeStatus(status, 'submitted', 'payment') || !price || !currency) return null;

  // The key closes the dialog when a colleague corrects the total.
  return (
    <ActionButton
      key={`${price} ${currency}`}
      appearance="primary"
      messages={messages.settlement}
      subject={`${patient.name} · ${formatMoney(price, currency)}`}
      defaultValues={{ reference: '' }}
      onConfirm={({ reference }) =>
        api.callRoute(routes.settleHomeCareRequest, {
          params: { requestId },
          body: { reference, expectedTotal: { price, currency } },
        })
      }
    >
      <TextField
        name="reference"
        label={messages.receiptNumber}
        schema={routes.settleHomeCareRequest.body.shape.reference}
      />
    </ActionButton>
  );
}

export function RequestActions({ request }: RequestProps): ReactNode {
  const messages = useMessages(homeCareMessages);
  const formatVisitTime = useVisitTime();

  const subject = `${request.patient.name} · ${formatVisitTime(request)}`;
  const nextStatus = PROGRESS_STATUSES.find((status) =>
    canChangeStatus(request.status, status, 'staff'),
  );
  const updateRequestStatus = (status: HomeCareStatus, note: string): Promise<unknown> =>
    api.callRoute(routes.changeHomeCareStatus, {
      params: { requestId: request.id },
      body: { status, note },
    });

  return (
    <>
      {canChangeStatus(request.status, 'cancelled', 'staff') && (
        <ActionButton
          appearance="secondary"
          isDestructive
          messages={messages.cancellation}
          subject={subject}
          defaultValues={{ note: '' }}
          onConfirm={({ note }) => updateRequestStatus('cancelled', note)}
        >
          <TextField
            name="note"
            label={messages.reason}
            description={messages.reasonHint}
            schema={noteSchema}
            isMultiline
          />
        </ActionButton>
      )}

      <SettlementButton request={request} />
      <ArrivalButton request={request} subject={subject} />

      {nextStatus && (
        // The key closes the dialog when a colleague takes this step, so that it cannot take the next.
        <ActionButton
          key={nextStatus}
          appearance="primary"
          messages={messages.transitions[nextStatus]}
          subject={subject}
          defaultValues={{ note: '' }}
          onConfirm={({ note }) => updateRequestStatus(nextStatus, note)}
        >
          <NoteField />
        </ActionButton>
      )}
    </>
  );
}
