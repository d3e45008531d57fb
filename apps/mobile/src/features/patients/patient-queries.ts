import { routes } from '@portal/contract/route-table';
import { useApiAction } from '../../api/use-api-action';
import type { AsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { useProfileList } from '../account/account-queries';

export function useRequestRecordsCode(onRequested: () => void): AsyncAction<void> {
  const { id: profileId } = useSelectedProfile();

  return useApiAction(async (api) => {
    await api.callRoute(routes.requestRecordsCode, { params: { profileId } });
    onRequested();
  });
}

export function useConfirmRecordsCode(): AsyncAction<string> {
  const { id: profileId } = useSelectedProfile();
  const { refetch } = useProfileList();

  return useApiAction(async (api, verificationCode: string) => {
    await api.callRoute(routes.confirmRecordsCode, {
      params: { profileId },
      body: { verificationCode },
    });
    // The action stays pending until the screen can show the link, so the code is not sent twice.
    await refetch();
  });
}
