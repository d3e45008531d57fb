import { routes } from '@portal/contract/route-table';
import { useApiAction } from '../../api/use-api-action';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useProfileList } from '../account/account-queries';

export type CodeRequestHandler = (response: { codeLength: number }) => void;

export function useRequestRecordsCode(onRequested: CodeRequestHandler): AsyncAction<void> {
  const { id: profileId } = useSelectedProfile();

  return useApiAction({
    change: { topic: 'profiles' },
    sendRequest: (api) => api.callRoute(routes.requestRecordsCode, { params: { profileId } }),
    onSuccess: onRequested,
  });
}

export function useConfirmRecordsCode(): AsyncAction<string> {
  const { id: profileId } = useSelectedProfile();
  const { refetch } = useProfileList();

  return useApiAction({
    change: { topic: 'profiles', profileId },
    sendRequest: (api, verificationCode: string) =>
      api.callRoute(routes.confirmRecordsCode, {
        params: { profileId },
        body: { verificationCode },
      }),
    // The action stays pending until the screen can show the link, so the code is not sent twice.
    onSuccess: async () => {
      await refetch();
    },
  });
}
