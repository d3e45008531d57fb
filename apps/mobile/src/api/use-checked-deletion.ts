import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import type { ApiWrite } from './use-api-action';
import { useCheckedAction, type CheckedAction } from './use-checked-action';

interface Deletion<Input> extends ApiWrite<Input, unknown> {
  /** Yields undefined or a 404 once the record is deleted. */
  readRecord: (api: ApiClient, input: Input) => Promise<object | undefined>;
}

export function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

/** `useCheckedAction` for deleting a record. A record that is deleted already is a success. */
export function useCheckedDeletion<Input = void>({
  sendRequest,
  readRecord,
  ...write
}: Deletion<Input>): CheckedAction<Input> {
  return useCheckedAction<Input, { isDeleted: boolean }>({
    ...write,
    sendRequest: async (api, input) => {
      await sendRequest(api, input).catch(ignoreNotFound);
      return { isDeleted: true };
    },
    readRecord: async (api, input) => {
      const record = await readRecord(api, input).catch(ignoreNotFound);
      return { isDeleted: record === undefined };
    },
    hasChange: ({ isDeleted }) => isDeleted,
  });
}
