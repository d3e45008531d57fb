import { Group, Stack, Text } from '@mantine/core';
import { formatClockInterval } from '@portal/contract/home-care-schedule';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { paymentMessages } from '../../i18n/messages/payments.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DataTable, TwoLineCell } from '../../ui/data-table.tsx';
import { DetailList } from '../../ui/detail-list.tsx';
import { Panel } from '../../ui/panel.tsx';
import { PaymentStatusBadge } from '../payments/payment-status-badge.tsx';
import { RefundButton } from '../payments/refund-button.tsx';
import type { RequestProps } from './request-props.ts';
import { RequestStatusBadge } from './request-status-badge.tsx';
import { useVisitTime } from './use-visit-time.ts';

export function VisitPanel({ request }: RequestProps): ReactNode {
  const messages = useMessages(homeCareMessages);
  const labels = useMessages(commonMessages).patient;
  const { formatDate } = useFormatters();
  const formatVisitTime = useVisitTime();

  const { patient, preferredHours, followUpId } = request;
  const typeName = messages.types[request.type];
  const preferredTime = formatVisitTime({ ...request, arrival: null });

  return (
    <Panel title={messages.visit}>
      <DetailList
        items={[
          {
            label: messages.request,
            value: followUpId ? `${typeName}, ${messages.fromFollowUp}` : typeName,
          },
          { label: messages.arrival, value: request.arrival && formatVisitTime(request) },
          {
            label: messages.preferredTime,
            value: `${preferredTime} (${formatClockInterval(preferredHours)})`,
          },
          { label: messages.address, value: request.address },
          { label: messages.contactPhone, value: request.contactPhone },
          { label: messages.preparation, value: request.preparation },
          { label: messages.notes, value: request.notes },
          { label: labels.phone, value: patient.accountPhone },
          { label: labels.birthDate, value: formatDate(patient.birthDate) },
          { label: labels.identityNumber, value: patient.identityNumber },
          { label: labels.number, value: patient.patientNumber ?? labels.notLinked },
        ]}
      />
    </Panel>
  );
}

export function ItemsPanel({
  request: { items, price, currency },
  action,
}: RequestProps & { action: ReactNode }): ReactNode {
  const messages = useMessages(homeCareMessages);
  const { formatMoney } = useFormatters();
  if (price === null || !currency) return null;

  return (
    <Panel
      title={messages.items}
      actions={
        <Group gap="sm">
          {action}
          <Text fw={700}>{`${messages.total}: ${formatMoney(price, currency)}`}</Text>
        </Group>
      }
    >
      <DataTable
        label={messages.items}
        rows={items}
        getRowKey={(_item, index) => index}
        columns={[
          {
            header: messages.item,
            renderCell: ({ name, tests }) => (
              <TwoLineCell title={name} detail={tests.map((test) => test.name).join(', ')} />
            ),
          },
          {
            header: messages.price,
            width: 140,
            align: 'right',
            renderCell: (item) => formatMoney(item.price, currency),
          },
        ]}
      />
    </Panel>
  );
}

export function PaymentsPanel({ request: { payments, patient } }: RequestProps): ReactNode {
  const messages = useMessages(paymentMessages);
  const { formatDateTime, formatMoney } = useFormatters();
  if (payments.length === 0) return null;

  return (
    <Panel title={messages.title}>
      <Stack gap="xs" px="md" py="sm">
        {payments.map((payment) => (
          <Group key={payment.id} gap="xs" justify="space-between">
            <TwoLineCell
              title={`${formatMoney(payment.amount, payment.currency)} · ${messages.names[payment.method]}`}
              detail={[formatDateTime(payment.attemptedAt), payment.reference]
                .filter(Boolean)
                .join(' · ')}
            />
            <Group gap="xs">
              <PaymentStatusBadge payment={payment} />
              {payment.isRefundDue && (
                <RefundButton payment={{ ...payment, patientName: patient.name }} />
              )}
            </Group>
          </Group>
        ))}
      </Stack>
    </Panel>
  );
}

export function HistoryPanel({ request }: RequestProps): ReactNode {
  const messages = useMessages(homeCareMessages);
  const common = useMessages(commonMessages);
  const { formatDateTime } = useFormatters();

  return (
    <Panel title={messages.history}>
      <DataTable
        label={messages.history}
        rows={request.history}
        getRowKey={(_change, index) => index}
        columns={[
          {
            header: common.time,
            width: 160,
            renderCell: ({ occurredAt }) => formatDateTime(occurredAt),
          },
          {
            header: common.status,
            width: 150,
            renderCell: ({ status }) => <RequestStatusBadge status={status} />,
          },
          { header: messages.note, renderCell: ({ note }) => note },
        ]}
      />
    </Panel>
  );
}
