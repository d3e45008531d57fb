import { CALL_FOLLOW_UP_MESSAGES } from '@portal/contract/call-follow-up-messages';
import { ApiError, type ErrorCode } from '@portal/contract/errors';
import { useState, useTransition } from 'react';
import { language, messages } from '../messages.ts';

export const followUpMessages = CALL_FOLLOW_UP_MESSAGES[language];

const TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  ...followUpMessages.errors,
  // The browser validates the other fields, but its date can differ from the hospital's.
  invalid_request: followUpMessages.invalidDueDate,
};

interface FollowUpRequest {
  startRequest: (sendRequest: () => Promise<void>) => void;
  isPending: boolean;
  errorText: string | undefined;
}

export function useFollowUpRequest(): FollowUpRequest {
  const [isPending, startTransition] = useTransition();
  const [errorText, setErrorText] = useState<string>();

  function startRequest(sendRequest: () => Promise<void>): void {
    setErrorText(undefined);
    startTransition(async () => {
      try {
        await sendRequest();
      } catch (error) {
        const knownText = error instanceof ApiError ? TEXT_BY_ERROR_CODE[error.code] : undefined;
        setErrorText(knownText ?? messages.failures.offline);
      }
    });
  }

  return { startRequest, isPending, errorText };
}
