import type { SharedSummary } from '@portal/contract/sharing';
import type { ReactNode } from 'react';
import { language } from './messages.ts';
import { sharingMessages } from './sharing-messages.ts';

export function SummaryLink({ summary }: { summary: SharedSummary }): ReactNode {
  const url = new URL(summary.url);
  url.searchParams.set('language', language);

  return (
    <div className="shared-item">
      <a href={url.href} target="_blank" rel="noreferrer">
        {sharingMessages.summary}
      </a>
      <p className="secondary">{sharingMessages.describeSummary(summary.sharedByName)}</p>
    </div>
  );
}
