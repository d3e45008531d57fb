import { getCalendarDate } from '@portal/contract/calendar-dates';
import {
  callFollowUpRoutes,
  MAX_CALL_FOLLOW_UP_COUNT,
  type CallFollowUp,
} from '@portal/contract/call-follow-ups';
import { SECOND_MS } from '@portal/contract/durations';
import type { CallDetails } from '@portal/contract/video-calls';
import { useState, type ReactNode } from 'react';
import type { CallLink } from '../call-link.ts';
import { formatDate } from '../formatters.ts';
import { messages } from '../messages.ts';
import { usePolledData } from '../use-polled-data.ts';
import { FollowUpForm } from './follow-up-form.tsx';
import { followUpMessages, useFollowUpRequest } from './use-follow-up-request.ts';

// It changes almost only on this page, which has the result of each change.
const POLL_INTERVAL_MS = 30 * SECOND_MS;

function FollowUps({ link, callDate }: { link: CallLink; callDate: string }): ReactNode {
  const { api, callRoomId } = link;
  const [isAdding, setIsAdding] = useState(false);
  const { startRequest, isPending, errorText } = useFollowUpRequest();
  const {
    data: followUps,
    error,
    setData: setFollowUps,
  } = usePolledData(async () => {
    const page = await api.callRoute(callFollowUpRoutes.listCallFollowUps, {
      params: { callRoomId },
    });
    return page.items;
  }, POLL_INTERVAL_MS);

  function removeFollowUp({ id: followUpId, description }: CallFollowUp): void {
    if (!window.confirm(`${followUpMessages.removal.title}\n${description}`)) return;

    startRequest(async () => {
      const params = { callRoomId, followUpId };
      setFollowUps((await api.callRoute(callFollowUpRoutes.removeCallFollowUp, { params })).items);
    });
  }

  if (!followUps) return <p>{error ? messages.serverUnreachable : messages.loading}</p>;

  return (
    <>
      {followUps.map((followUp) => (
        <div key={followUp.id} className="follow-up">
          <div>
            <strong>{followUp.description}</strong>
            <p className="secondary">
              {[formatDate(followUp.dueDate), ...followUp.tests.map(({ name }) => name)].join(', ')}
            </p>
          </div>
          <button disabled={isPending} onClick={() => removeFollowUp(followUp)}>
            {followUpMessages.removal.label}
          </button>
        </div>
      ))}
      {errorText && <p role="alert">{errorText}</p>}

      {isAdding && (
        <FollowUpForm
          link={link}
          callDate={callDate}
          onAdded={setFollowUps}
          onClose={() => setIsAdding(false)}
        />
      )}
      {!isAdding && followUps.length < MAX_CALL_FOLLOW_UP_COUNT && (
        <button onClick={() => setIsAdding(true)}>{followUpMessages.addition.title}</button>
      )}
    </>
  );
}

export function FollowUpsCard({
  link,
  details,
}: {
  link: CallLink;
  details: CallDetails;
}): ReactNode {
  return (
    <section className="card follow-ups">
      <h2>{followUpMessages.title}</h2>
      {details.patient.patientNumber ? (
        <FollowUps link={link} callDate={getCalendarDate(details.startsAt)} />
      ) : (
        <p className="secondary">{followUpMessages.errors.patient_not_linked}</p>
      )}
    </section>
  );
}
