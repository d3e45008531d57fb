import { Button, SimpleGrid, Stack } from '@mantine/core';
import { canChangeStatus, canCorrectQuote } from '@portal/contract/home-care-status';
import { routes } from '@portal/contract/route-table';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { homeCareMessages } from '../../i18n/messages/home-care.ts';
import { quoteMessages } from '../../i18n/messages/quote.ts';
import { PageHeading, RecordPage } from '../../ui/page.tsx';
import { FormViewer } from './form-viewer.tsx';
import { QuoteForm } from './quote-form.tsx';
import { RequestActions } from './request-actions.tsx';
import { HistoryPanel, ItemsPanel, PaymentsPanel, VisitPanel } from './request-panels.tsx';
import type { RequestProps } from './request-props.ts';
import { RequestStatusBadge } from './request-status-badge.tsx';

function PricePanel({ request }: RequestProps): ReactNode {
  const messages = useMessages(quoteMessages);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const canCorrect = canCorrectQuote(request);

  if (canChangeStatus(request.status, 'awaitingPayment', 'quote') || (canCorrect && isCorrecting)) {
    // The key resets the form when a colleague changes the quote that it started from.
    const key = JSON.stringify([request.items, request.currency, request.quotedPreparation]);
    return <QuoteForm key={key} request={request} onClose={() => setIsCorrecting(false)} />;
  }

  const correctionButton = (
    <Button variant="default" size="compact-sm" onClick={() => setIsCorrecting(true)}>
      {messages.correct}
    </Button>
  );
  return <ItemsPanel request={request} action={canCorrect && correctionButton} />;
}

function RequestDetails({ request }: RequestProps): ReactNode {
  const hasForm = request.formDocumentId !== null;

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
          <PricePanel request={request} />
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
