import { Text } from '@mantine/core';
import type { PatientPayment } from '@portal/contract/payments';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { paymentMessages } from '../../i18n/messages/payments.ts';
import { RecordLink } from '../../ui/record-link.tsx';

interface PayerLinkProps {
  payment: Pick<PatientPayment, 'requestId' | 'patientName'>;
}

export function PayerLink({ payment: { requestId, patientName } }: PayerLinkProps): ReactNode {
  const messages = useMessages(paymentMessages);
  if (!requestId) return <Text c="dimmed">{messages.deletedAccount}</Text>;

  return <RecordLink to={`/home-care/${requestId}`}>{patientName}</RecordLink>;
}
