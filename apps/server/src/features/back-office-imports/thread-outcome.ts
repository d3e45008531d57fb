import { ApiError } from '@portal/contract/errors';

/** Cloning an error between threads drops its class and its own properties, so they are sent beside it. */
export type ThreadOutcome<Value> =
  | { value: Value }
  | { refusal: Pick<ApiError, 'code' | 'message' | 'errors'> }
  | { error: Error; code: string | undefined };

export async function captureOutcome<Value>(
  promise: Promise<Value>,
): Promise<ThreadOutcome<Value>> {
  try {
    return { value: await promise };
  } catch (error) {
    if (error instanceof ApiError)
      return { refusal: { code: error.code, message: error.message, errors: error.errors } };

    return { error: error as Error, code: (error as NodeJS.ErrnoException).code };
  }
}

export function unwrapOutcome<Value>(outcome: ThreadOutcome<Value>): Value {
  if ('value' in outcome) return outcome.value;
  if ('error' in outcome) throw Object.assign(outcome.error, { code: outcome.code });

  const { code, message, errors } = outcome.refusal;
  throw new ApiError(code, message, errors);
}
