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
import type { RequestProps } from './request-props.ts';

const PROGRESS_STATUSES = ['confirmed', 'onTheWay', 'completed'] as const;

const noteSchema = routes.changeHomeCareStatus.body.shape.note;

function SettlementButton({ request }: RequestProps): ReactNode {
  const messages = useMessages(paymentMessages);
  const { formatMoney } = useFormatters();

  const { id: requestId, status, patient, price, currency } = request;
  if (!canChangeStatus(status, 'submitted', 'payment') || !price || !currency) return null;

  return (
    <ActionButton
      appearance="primary"
      messages={messages.settlement}
      subject={`${patient.name} · ${formatMoney(price, currency)}`}
      defaultValues={{ reference: '' }}
      onConfirm={(body) =>
        api.callRoute(routes.settleHomeCareRequest, { params: { requestId }, body })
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
  const { formatDay } = useFormatters();

  const subject = `${request.patient.name} · ${formatDay(request.preferredDate)}`;
  const nextStatus = PROGRESS_STATUSES.find((status) =>
    canChangeStatus(request.status, status, 'staff'),
  );
  const changeStatus = (status: HomeCareStatus, note: string): Promise<unknown> =>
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
          onConfirm={({ note }) => changeStatus('cancelled', note)}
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

      {nextStatus && (
        // The key closes the dialog when a colleague takes this step, so that it cannot take the next.
        <ActionButton
          key={nextStatus}
          appearance="primary"
          messages={messages.transitions[nextStatus]}
          subject={subject}
          defaultValues={{ note: '' }}
          onConfirm={({ note }) => changeStatus(nextStatus, note)}
        >
          <TextField
            name="note"
            label={messages.note}
            description={messages.noteHint}
            schema={noteSchema}
            isMultiline
          />
        </ActionButton>
      )}
    </>
  );
}
