import { addDays } from '@portal/contract/calendar-dates';
import {
  callFollowUpRoutes,
  MAX_FOLLOW_UP_DAYS_AHEAD,
  newFollowUpSchema,
  type CallFollowUp,
} from '@portal/contract/call-follow-ups';
import type { NamedTest } from '@portal/contract/home-care-catalogue';
import { useState, type ReactNode, type SubmitEvent } from 'react';
import type { CallLink } from '../call-link.ts';
import { messages } from '../messages.ts';
import { TestChecklist } from './test-checklist.tsx';
import { followUpMessages, useFollowUpRequest } from './use-follow-up-request.ts';

interface FollowUpFormProps {
  link: CallLink;
  callDate: string;
  onAdded: (followUps: CallFollowUp[]) => void;
  onClose: () => void;
}

export function FollowUpForm({ link, callDate, onAdded, onClose }: FollowUpFormProps): ReactNode {
  // Every attempt sends the same id, so a retry after a lost response adds no second follow-up.
  const [id] = useState(() => crypto.randomUUID());
  const [description, setDescription] = useState('');
  const [dueDate, setDueDate] = useState('');
  const [tests, setTests] = useState<NamedTest[]>([]);
  const { startRequest, isPending, errorText } = useFollowUpRequest();

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();

    startRequest(async () => {
      const page = await link.api.callRoute(callFollowUpRoutes.addCallFollowUp, {
        params: { callRoomId: link.callRoomId },
        body: { id, description, dueDate, testCodes: tests.map(({ code }) => code) },
      });
      onAdded(page.items);
      onClose();
    });
  }

  return (
    <form onSubmit={submitForm}>
      <label>
        {followUpMessages.description}
        <input
          required
          autoFocus
          pattern=".*\S.*"
          maxLength={newFollowUpSchema.shape.description.maxLength ?? undefined}
          value={description}
          onChange={({ target }) => setDescription(target.value)}
        />
      </label>
      <label>
        {followUpMessages.dueDate}
        <input
          required
          type="date"
          min={callDate}
          max={addDays(callDate, MAX_FOLLOW_UP_DAYS_AHEAD)}
          value={dueDate}
          onChange={({ target }) => setDueDate(target.value)}
        />
      </label>
      <TestChecklist link={link} tests={tests} onChange={setTests} />

      <p className="secondary">{followUpMessages.addition.description}</p>
      {errorText && <p role="alert">{errorText}</p>}
      <div className="button-row">
        <button type="button" disabled={isPending} onClick={onClose}>
          {messages.cancel}
        </button>
        <button className="primary" disabled={isPending}>
          {followUpMessages.addition.label}
        </button>
      </div>
    </form>
  );
}
