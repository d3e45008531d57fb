import { hasErrorCode, isRetryableError } from '@portal/contract/errors';
import {
  getCallWindowState,
  videoCallRoutes,
  type CallDetails,
} from '@portal/contract/video-calls';
import type { ReactNode } from 'react';
import type { CallLink } from './call-link.ts';
import { CallPanel } from './call-panel.tsx';
import { FollowUpsCard } from './follow-ups/follow-ups-card.tsx';
import { messages } from './messages.ts';
import { PatientCard } from './patient-card.tsx';
import { SharedItemsCard } from './shared-items-card.tsx';
import { useClinicianCall } from './use-clinician-call.ts';
import { usePolledData } from './use-polled-data.ts';

function describeLoadingState(error: unknown): string {
  if (!error) return messages.loading;
  if (isRetryableError(error)) return messages.serverUnreachable;
  return hasErrorCode(error, 'call_not_open')
    ? messages.failures.notOpen
    : messages.failures.refused;
}

function StatusCard({ text }: { text: string }): ReactNode {
  return (
    <p className="card" role="status">
      {text}
    </p>
  );
}

interface ConsultationProps {
  link: CallLink;
  details: CallDetails;
  hasAccessEnded: boolean;
}

function Consultation({ link, details, hasAccessEnded }: ConsultationProps): ReactNode {
  const call = useClinicianCall(link);
  const isInCall = call.state !== null && !call.state.failure;

  if (hasAccessEnded && !isInCall) {
    return (
      <main className="message">
        <StatusCard text={messages.accessEnded} />
      </main>
    );
  }

  // A call in progress outlasts the link's expiry. The patient's details do not.
  return (
    <main className="consultation">
      <CallPanel call={call} details={details} />
      <aside>
        {hasAccessEnded ? (
          <StatusCard text={messages.accessEnded} />
        ) : (
          <>
            <PatientCard details={details} />
            <FollowUpsCard link={link} details={details} />
            <SharedItemsCard link={link} />
          </>
        )}
      </aside>
    </main>
  );
}

export function CallPage({ link }: { link: CallLink }): ReactNode {
  const { api, callRoomId } = link;
  const { data: details, error } = usePolledData(() =>
    api.callRoute(videoCallRoutes.getCallDetails, { params: { callRoomId } }),
  );
  // While the server is unreachable, only the page's own clock shows that the window has closed.
  const isWindowClosed = details && getCallWindowState(details, new Date()) === 'closed';
  const hasAccessEnded = Boolean(error) && (!isRetryableError(error) || isWindowClosed === true);

  return (
    <>
      <title>{messages.title}</title>
      <header>
        <h1>{messages.title}</h1>
        {details && <p>{`${details.doctorName}, ${details.unitName}`}</p>}
      </header>

      {details ? (
        <Consultation link={link} details={details} hasAccessEnded={hasAccessEnded} />
      ) : (
        <main className="message">
          <StatusCard text={describeLoadingState(error)} />
        </main>
      )}
    </>
  );
}
