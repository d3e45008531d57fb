import type { ApiClient } from '@portal/contract/api-client';
import type { ConsentRequest, NewRelative, Profile } from '@portal/contract/family';
import { routes } from '@portal/contract/route-table';
import { useApiAction } from '../../api/use-api-action';
import type { AsyncAction } from '../../react/use-async-action';
import { useProfileList } from '../account/account-queries';

/** Stays pending until the profile list has the change, because every Family screen renders from it. */
function useProfileAction<Input = void, Output = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Output>,
  onSuccess?: (output: Output) => void,
): AsyncAction<Input> {
  const { refetch } = useProfileList();

  return useApiAction(async (api, input: Input) => {
    const output = await sendRequest(api, input);
    await refetch();
    onSuccess?.(output);
  });
}

export function useAddRelative(onAdded: (relative: Profile) => void): AsyncAction<NewRelative> {
  return useProfileAction(
    (api, body: NewRelative) => api.callRoute(routes.addRelative, { body }),
    onAdded,
  );
}

/** `onRequested` receives another profile than `profileId` when the old one cannot be reopened. */
export function useRequestConsent(
  profileId: string,
  onRequested: (relative: Profile) => void,
): AsyncAction<ConsentRequest> {
  return useProfileAction(
    (api, body: ConsentRequest) =>
      api.callRoute(routes.requestConsent, { params: { profileId }, body }),
    onRequested,
  );
}

export function useConfirmConsent(profileId: string): AsyncAction<string> {
  return useProfileAction((api, verificationCode: string) =>
    api.callRoute(routes.confirmConsent, { params: { profileId }, body: { verificationCode } }),
  );
}

export function useRevokeConsent(profileId: string): AsyncAction<void> {
  return useProfileAction((api) => api.callRoute(routes.revokeConsent, { params: { profileId } }));
}

export function useRemoveRelative(profileId: string, onRemoved: () => void): AsyncAction<void> {
  return useProfileAction(
    (api) => api.callRoute(routes.removeRelative, { params: { profileId } }),
    onRemoved,
  );
}
