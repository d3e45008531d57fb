import { getClockTime } from '@portal/contract/calendar-dates';
import type { CallDetails } from '@portal/contract/video-calls';
import type { ReactNode } from 'react';
import { formatDate, formatDateTime } from './formatters.ts';
import { messages } from './messages.ts';

export function PatientCard({ details }: { details: CallDetails }): ReactNode {
  const { patient, caller, reason, startsAt, endsAt } = details;

  return (
    <section className="card" aria-label={messages.patient}>
      <h2>{patient.name}</h2>
      {caller && (
        <p className="caller">
          <strong>{messages.describeCaller(caller.name)}</strong>{' '}
          {messages.patientRelations[caller.patientRelation]}
        </p>
      )}
      <dl>
        <dt>{messages.birthDate}</dt>
        <dd>{formatDate(patient.birthDate)}</dd>
        <dt>{messages.patientNumber}</dt>
        <dd>{patient.patientNumber ?? messages.notLinked}</dd>
        <dt>{messages.appointmentTime}</dt>
        <dd>{`${formatDateTime(startsAt)}–${getClockTime(endsAt)}`}</dd>
        {reason && (
          <>
            <dt>{messages.reason}</dt>
            <dd className="reason">{reason}</dd>
          </>
        )}
      </dl>
    </section>
  );
}
