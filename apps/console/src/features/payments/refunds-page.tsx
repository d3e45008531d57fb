import type { PatientPayment } from '@portal/contract/payments';
import { routes } from '@portal/contract/route-table';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { paymentMessages, refundMessages } from '../../i18n/messages/payments.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { NO_FILTERS, useListState } from '../../navigation/use-list-state.ts';
import { TwoLineCell, type Column } from '../../ui/data-table.tsx';
import { Page } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Panel } from '../../ui/panel.tsx';
import { PayerLink } from './payer-link.tsx';
import { RefundButton } from './refund-button.tsx';

function useColumns(): Column<PatientPayment>[] {
  const messages = useMessages(paymentMessages);
  const { paidAt } = useMessages(refundMessages);
  const common = useMessages(commonMessages);
  const { formatDateTime, formatMoney } = useFormatters();

  return [
    { header: common.patient.label, renderCell: (payment) => <PayerLink payment={payment} /> },
    { header: paidAt, width: 160, renderCell: ({ attemptedAt }) => formatDateTime(attemptedAt) },
    {
      header: messages.method,
      renderCell: ({ method, reference }) => (
        <TwoLineCell title={messages.names[method]} detail={reference} />
      ),
    },
    {
      header: messages.amount,
      width: 140,
      align: 'right',
      renderCell: ({ amount, currency }) => formatMoney(amount, currency),
    },
    {
      header: common.actions,
      width: 190,
      align: 'right',
      renderCell: (payment) => <RefundButton payment={payment} />,
    },
  ];
}

export function RefundsPage(): ReactNode {
  const messages = useMessages(refundMessages);
  const columns = useColumns();
  const { pagination } = useListState(NO_FILTERS);
  const refunds = useRouteQuery(
    routes.listDueRefunds,
    { query: { cursor: pagination.cursor } },
    { isList: true },
  );

  return (
    <Page title={messages.title}>
      <Panel>
        <PagedTable
          label={messages.title}
          query={refunds}
          columns={columns}
          getRowKey={({ id }) => id}
          pagination={pagination}
          emptyState={{ Icon: Undo2, ...messages.empty }}
        />
      </Panel>
    </Page>
  );
}
