import { Button, Group, Text } from '@mantine/core';
import { buildRoutePath } from '@portal/contract/api-client';
import { getClockTime } from '@portal/contract/calendar-dates';
import type { LedgerEntry, LedgerTotal } from '@portal/contract/payment-ledger';
import { routes } from '@portal/contract/route-table';
import { useMutation } from '@tanstack/react-query';
import { Download, Wallet } from 'lucide-react';
import type { ReactNode } from 'react';
import { saveFile, transferFile } from '../../api/file-transfer.ts';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useLanguage, useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { paymentMessages } from '../../i18n/messages/payments.ts';
import { useErrorText } from '../../i18n/use-error-text.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useListState } from '../../navigation/use-list-state.ts';
import { useSession } from '../../session/session-context.tsx';
import type { Column } from '../../ui/data-table.tsx';
import { dayFilterSchema, DayPicker } from '../../ui/day-picker.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { useToast } from '../../ui/use-toast.ts';
import { PayerLink } from './payer-link.tsx';

function useColumns(): Column<LedgerEntry>[] {
  const messages = useMessages(paymentMessages);
  const common = useMessages(commonMessages);
  const { formatMoney } = useFormatters();

  return [
    { header: common.time, width: 80, renderCell: ({ occurredAt }) => getClockTime(occurredAt) },
    {
      header: common.patient.label,
      width: 260,
      renderCell: (entry) => <PayerLink payment={entry} />,
    },
    {
      header: messages.kind,
      width: 110,
      renderCell: ({ kind }) => (
        <StatusBadge tone={kind === 'refund' ? 'warning' : 'success'}>
          {messages.names[kind]}
        </StatusBadge>
      ),
    },
    { header: messages.method, width: 160, renderCell: ({ method }) => messages.names[method] },
    { header: messages.reference, renderCell: ({ reference }) => reference },
    {
      header: messages.amount,
      width: 150,
      align: 'right',
      renderCell: ({ amount, currency }) => formatMoney(amount, currency),
    },
  ];
}

function Totals({
  total: { currency, paidAmount, refundedAmount },
}: {
  total: LedgerTotal;
}): ReactNode {
  const messages = useMessages(paymentMessages);
  const { formatMoney } = useFormatters();

  return (
    <Group gap="sm">
      <StatTile label={messages.paid} value={formatMoney(paidAmount, currency)} />
      <StatTile label={messages.refunded} value={formatMoney(refundedAmount, currency)} />
      <StatTile label={messages.net} value={formatMoney(paidAmount - refundedAmount, currency)} />
    </Group>
  );
}

function DownloadButton({ date }: { date: string }): ReactNode {
  const messages = useMessages(paymentMessages);
  const { language } = useLanguage();
  const getErrorText = useErrorText();
  const showToast = useToast();

  const download = useMutation({
    mutationFn: () =>
      transferFile(buildRoutePath(routes.exportLedger, { query: { date, language } })),
    onSuccess: (content) => saveFile(`payments-${date}.csv`, content),
    onError: (error) => showToast('danger', getErrorText(error)),
  });

  return (
    <Button
      leftSection={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {messages.download}
    </Button>
  );
}

export function LedgerPage(): ReactNode {
  const messages = useMessages(paymentMessages);
  const { formatDay } = useFormatters();
  const columns = useColumns();
  const { today } = useSession();
  const { filters, setFilters, pagination } = useListState(dayFilterSchema);

  const { date = today } = filters;
  const entries = useRouteQuery(
    routes.listLedgerEntries,
    { query: { date, cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page
      title={messages.title}
      subtitle={<Text c="dimmed">{formatDay(date)}</Text>}
      actions={
        <>
          <DayPicker date={date} onChange={setFilters} />
          <DownloadButton key={date} date={date} />
        </>
      }
    >
      {entries.data?.totals.map((total) => (
        <Totals key={total.currency} total={total} />
      ))}
      <Panel>
        <PagedTable
          label={messages.title}
          query={entries}
          columns={columns}
          getRowKey={({ paymentId, kind }) => `${paymentId}:${kind}`}
          pagination={pagination}
          emptyState={{ Icon: Wallet, ...messages.empty }}
        />
      </Panel>
    </Page>
  );
}
