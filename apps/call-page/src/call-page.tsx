import { hasErrorCode } from '@portal/contract/errors';
import { videoCallRoutes } from '@portal/contract/video-calls';
import type { ReactNode } from 'react';
import type { CallLink } from './call-link.ts';
import { CallPanel } from './call-panel.tsx';
import { messages } from './messages.ts';
import { PatientCard } from './patient-card.tsx';
import { SharedItemsCard } from './shared-items-card.tsx';
import { isRetryableError, usePolledData } from './use-polled-data.ts';

function describeLoadingState(error: unknown): string {
  if (!error) return messages.loading;
  if (isRetryableError(error)) return messages.serverUnreachable;
  return hasErrorCode(error, 'call_not_open')
    ? messages.failures.notOpen
    : messages.failures.refused;
}

export function CallPage({ link }: { link: CallLink }): ReactNode {
  const { api, callRoomId } = link;
  // An error keeps the last details, so that a call in progress outlasts the link's expiry.
  const { data: details, error } = usePolledData(() =>
    api.callRoute(videoCallRoutes.getCallDetails, { params: { callRoomId } }),
  );

  return (
    <>
      <title>{messages.title}</title>
      <header>
        <h1>{messages.title}</h1>
        {details && <p>{`${details.doctorName}, ${details.unitName}`}</p>}
      </header>

      {details ? (
        <main className="consultation">
          <CallPanel link={link} details={details} />
          <aside>
            <PatientCard details={details} />
            <SharedItemsCard link={link} />
          </aside>
        </main>
      ) : (
        <main className="message">
          <p className="card" role="status">
            {describeLoadingState(error)}
          </p>
        </main>
      )}
    </>
  );
}
