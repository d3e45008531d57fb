import { SimpleGrid, Stack } from '@mantine/core';
import { canChangeStatus } from '@portal/contract/home-care-status';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { PageHeading, RecordPage } from '../../ui/page.tsx';
import { FormViewer } from './form-viewer.tsx';
import { QuoteForm } from './quote-form.tsx';
import { RequestActions } from './request-actions.tsx';
import { HistoryPanel, ItemsPanel, PaymentsPanel, VisitPanel } from './request-panels.tsx';
import type { RequestProps } from './request-props.ts';
import { RequestStatusBadge } from './request-status-badge.tsx';

function RequestDetails({ request }: RequestProps): ReactNode {
  const hasForm = request.formDocumentId !== null;
  const canQuote = canChangeStatus(request.status, 'awaitingPayment', 'quote');

  return (
    <>
      <PageHeading
        title={request.patient.name}
        subtitle={<RequestStatusBadge status={request.status} />}
        actions={<RequestActions request={request} />}
      />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="sm">
        <div>
          {hasForm ? <FormViewer requestId={request.id} /> : <VisitPanel request={request} />}
        </div>
        <Stack gap="sm">
          {canQuote ? <QuoteForm request={request} /> : <ItemsPanel request={request} />}
          <PaymentsPanel request={request} />
          {hasForm && <VisitPanel request={request} />}
          <HistoryPanel request={request} />
        </Stack>
      </SimpleGrid>
    </>
  );
}

export function RequestPage(): ReactNode {
  const messages = useMessages(homeCareMessages);
  const { requestId = '' } = useParams();
  const query = useRouteQuery(routes.getHomeCareRequestAsBackOffice, { params: { requestId } });

  return (
    <RecordPage tabTitle={messages.requestTitle} listPath="/home-care" query={query}>
      {(request) => <RequestDetails request={request} />}
    </RecordPage>
  );
}
