import type { SharedDocument } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { formatDate } from './formatters.ts';
import { sharingMessages } from './sharing-messages.ts';

/** The app titles an untitled document by its note, but a note is never shared. */
export function DocumentLink({ document }: { document: SharedDocument }): ReactNode {
  const { url, title, category, date, facility, source } = document;

  return (
    <div className="shared-item">
      <a href={url} target="_blank" rel="noreferrer">
        {`${title || sharingMessages.categories[category]}, ${formatDate(date)}`}
      </a>
      <p className="secondary">{`${facility} · ${sharingMessages.sources[source]}`}</p>
    </div>
  );
}
