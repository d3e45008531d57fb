import type { ApiClient } from '@portal/contract/api-client';
import { SECOND_MS } from '@portal/contract/durations';
import {
  ApiError,
  hasErrorCode,
  isRetryableError,
  isTransientError,
} from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { useState } from 'react';
import { useConnection } from '../offline/connection-provider';
import type { AsyncAction } from '../react/use-async-action';
import { useIsMountedRef } from '../react/use-is-mounted-ref';
import { useApiAction, type ApiWrite } from './use-api-action';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

interface CheckedWrite<Input, Output> extends ApiWrite<Input, Output> {
  /** Reads the record that `sendRequest` writes. Undefined or a 404 means that it was not written. */
  readRecord: (api: ApiClient, input: Input) => Promise<Output | undefined>;
  /** Omit it when `sendRequest` creates the record. */
  hasChange?: (record: Output, input: Input) => boolean;
}

export interface CheckedAction<Input> extends AsyncAction<Input> {
  /** True from a request that failed without a clear result until its outcome is known. */
  isChecking: boolean;
}

/**
 * `useApiAction` for a change whose outcome the user must know. `sendRequest` must be idempotent.
 *
 * After a network failure, a timeout or a 5xx response, the request is repeated once, which also
 * waits for a first request that the server is still processing. If that fails too, `readRecord` is
 * polled until the server responds or the caller unmounts. A change is thus never sent later.
 */
export function useCheckedAction<Input = void, Output = void>({
  sendRequest,
  readRecord,
  hasChange = () => true,
  ...write
}: CheckedWrite<Input, Output>): CheckedAction<Input> {
  const { isOnline } = useConnection();
  const [isChecking, setIsChecking] = useState(false);
  const isMountedRef = useIsMountedRef();

  async function pollRecord(api: ApiClient, input: Input): Promise<Output | undefined> {
    while (true) {
      try {
        return await readRecord(api, input);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) return undefined;
        if (!isRetryableError(error) || !isMountedRef.current) throw error;
      }
      await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  async function checkOutcome(api: ApiClient, input: Input): Promise<Output> {
    try {
      return await sendRequest(api, input);
    } catch (error) {
      if (!isRetryableError(error)) throw error;
    }

    const record = await pollRecord(api, input);
    if (record !== undefined && hasChange(record, input)) return record;
    throw new ApiError(
      'change_not_applied',
      `The change with topic=${write.change.topic} was not applied`,
    );
  }

  async function sendCheckedRequest(api: ApiClient, input: Input): Promise<Output> {
    // Offline, this fails before the change is sent, so there is no outcome to check.
    if (!isOnline) await api.callRoute(routes.getReadiness, {});

    try {
      return await sendRequest(api, input);
    } catch (error) {
      if (!isTransientError(error) || !isMountedRef.current) throw error;
    }

    setIsChecking(true);
    return checkOutcome(api, input).finally(() => setIsChecking(false));
  }

  return { ...useApiAction({ ...write, sendRequest: sendCheckedRequest }), isChecking };
}
