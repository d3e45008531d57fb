import { isRetryableError } from '@portal/contract/errors';
import { SHARED_PERIOD_DAYS, sharingRoutes } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import type { CallLink } from './call-link.ts';
import { DocumentLink } from './document-link.tsx';
import { IndicatorTable } from './indicator-table.tsx';
import { LabReportTable } from './lab-report-table.tsx';
import { messages } from './messages.ts';
import { sharingMessages } from './sharing-messages.ts';
import { SummaryLink } from './summary-link.tsx';
import { usePolledData } from './use-polled-data.ts';

function SharedItems({ link: { api, callRoomId } }: { link: CallLink }): ReactNode {
  const { data, error } = usePolledData(() =>
    api.callRoute(sharingRoutes.listSharedItems, { params: { callRoomId } }),
  );

  // Any error hides the items, because the patient may have withdrawn them meanwhile.
  if (error)
    return <p>{isRetryableError(error) ? messages.serverUnreachable : sharingMessages.ended}</p>;
  if (!data) return <p>{messages.loading}</p>;

  const { summaries, indicators, labReports, documents } = data;
  if (summaries.length + indicators.length + labReports.length + documents.length === 0)
    return <p className="secondary">{sharingMessages.empty}</p>;

  return (
    <>
      {summaries.map((summary) => (
        <SummaryLink key={summary.id} summary={summary} />
      ))}
      {indicators.length > 0 && (
        <p className="secondary">{sharingMessages.describePeriod(SHARED_PERIOD_DAYS)}</p>
      )}
      {indicators.map((indicator) => (
        <IndicatorTable key={indicator.type} indicator={indicator} />
      ))}
      {labReports.map((report) => (
        <LabReportTable key={report.id} report={report} />
      ))}
      {documents.map((document) => (
        <DocumentLink key={document.id} document={document} />
      ))}
    </>
  );
}

export function SharedItemsCard({ link }: { link: CallLink }): ReactNode {
  return (
    <section className="card">
      <h2>{sharingMessages.title}</h2>
      <SharedItems link={link} />
    </section>
  );
}
