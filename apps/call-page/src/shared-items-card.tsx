import { SHARED_PERIOD_DAYS, sharingRoutes, type SharedDocument } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import type { CallLink } from './call-link.ts';
import { formatDate } from './formatters.ts';
import { IndicatorTable } from './indicator-table.tsx';
import { messages } from './messages.ts';
import { sharingMessages } from './sharing-messages.ts';
import { isRetryableError, usePolledData } from './use-polled-data.ts';

function DocumentLink({ document }: { document: SharedDocument }): ReactNode {
  const { url, category, date, facility, source } = document;

  return (
    <div className="shared-item">
      <a href={url} target="_blank" rel="noreferrer">
        {`${sharingMessages.categories[category]}, ${formatDate(date)}`}
      </a>
      <p className="secondary">{`${facility} · ${sharingMessages.sources[source]}`}</p>
    </div>
  );
}

function SharedItems({ link: { api, callRoomId } }: { link: CallLink }): ReactNode {
  const { data, error } = usePolledData(() =>
    api.callRoute(sharingRoutes.listSharedItems, { params: { callRoomId } }),
  );

  // Any error hides the items, because the patient may have withdrawn them meanwhile.
  if (error)
    return <p>{isRetryableError(error) ? messages.serverUnreachable : sharingMessages.ended}</p>;
  if (!data) return <p>{messages.loading}</p>;

  const { indicators, documents } = data;
  if (indicators.length + documents.length === 0)
    return <p className="secondary">{sharingMessages.empty}</p>;

  return (
    <>
      {indicators.length > 0 && (
        <p className="secondary">{sharingMessages.describePeriod(SHARED_PERIOD_DAYS)}</p>
      )}
      {indicators.map((indicator) => (
        <IndicatorTable key={indicator.type} indicator={indicator} />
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
