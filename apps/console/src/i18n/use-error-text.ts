import { ApiError } from '@portal/contract/errors';
import { useMessages } from './language-context.tsx';
import { errorMessages, type ErrorMessages } from './messages/errors.ts';

/** `overrides` has the texts of codes whose meaning depends on the action. */
export function useErrorText(overrides?: ErrorMessages): (error: Error) => string {
  const messages = { ...useMessages(errorMessages), ...overrides };

  return (error) => {
    const text = error instanceof ApiError ? messages[error.code] : undefined;
    return text ?? `${messages.unknown} ${error.message}`;
  };
}
