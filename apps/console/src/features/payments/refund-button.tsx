import { Text } from '@mantine/core';
import type { PatientPayment } from '@portal/contract/payments';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { api } from '../../api/api.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { paymentMessages, refundMessages } from '../../i18n/messages/payments.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionButton } from '../../ui/forms/action-button.tsx';
import { TextField } from '../../ui/forms/text-field.tsx';

/** For a payment whose refund is due. The server refunds a gateway payment by itself. */
export function RefundButton({ payment }: { payment: PatientPayment }): ReactNode {
  const messages = useMessages(refundMessages);
  const { deletedAccount, receiptNumber } = useMessages(paymentMessages);
  const { formatMoney } = useFormatters();

  const { id: paymentId, method, patientName, amount, currency } = payment;
  if (method === 'gateway') return <Text c="dimmed">{messages.automatic}</Text>;

  return (
    <ActionButton
      appearance="row"
      messages={messages.recording}
      subject={`${patientName ?? deletedAccount} · ${formatMoney(amount, currency)}`}
      defaultValues={{ reference: '' }}
      onConfirm={(body) =>
        api.callRoute(routes.recordSettlementRefund, { params: { paymentId }, body })
      }
    >
      <TextField
        name="reference"
        label={receiptNumber}
        schema={routes.recordSettlementRefund.body.shape.reference}
      />
    </ActionButton>
  );
}
