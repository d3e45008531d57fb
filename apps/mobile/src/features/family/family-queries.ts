import type { ApiClient } from '@portal/contract/api-client';
import { hasErrorCode } from '@portal/contract/errors';
import type {
  ConsentRequest,
  NewRelative,
  Profile,
  RelativeDetails,
} from '@portal/contract/family';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import type { CacheUpdate } from '../../api/cache-updates';
import { hasFieldValues } from '../../api/changed-fields';
import { useApiAction } from '../../api/use-api-action';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { useRouteQuery } from '../../api/use-route-query';
import type { AsyncAction } from '../../react/use-async-action';
import { updateProfileList } from '../account/account-queries';

function upsertProfile(profile: Profile): CacheUpdate {
  return updateProfileList((profiles) =>
    profiles.some(({ id }) => id === profile.id)
      ? profiles.map((listedProfile) => (listedProfile.id === profile.id ? profile : listedProfile))
      : [...profiles, profile],
  );
}

/** Finds the pending or active profile that has all the details of `relative`. */
async function findListedRelative(
  api: ApiClient,
  relative: NewRelative,
): Promise<Profile | undefined> {
  const { items } = await api.callRoute(routes.listProfiles, {});
  const candidates = items.filter(
    ({ relation, name, consentStatus, consentEmail }) =>
      consentStatus !== 'revoked' &&
      hasFieldValues(relative, { relation, name, email: consentEmail ?? undefined }),
  );

  for (const profile of candidates) {
    const params = { profileId: profile.id };
    const details = await api.callRoute(routes.getRelativeDetails, { params });
    if (hasFieldValues(relative, details)) return profile;
  }
  return undefined;
}

/** Is idempotent, unlike the route, which refuses a repeated request once the link is active. */
async function addRelative(api: ApiClient, body: NewRelative): Promise<Profile> {
  try {
    return await api.callRoute(routes.addRelative, { body });
  } catch (error) {
    if (!hasErrorCode(error, 'duplicate_profile')) throw error;

    const listedRelative = await findListedRelative(api, body);
    if (!listedRelative) throw error;
    return listedRelative;
  }
}

export function useAddRelative(onAdded: (relative: Profile) => void): CheckedAction<NewRelative> {
  return useCheckedAction({
    change: { topic: 'profiles' },
    sendRequest: addRelative,
    readRecord: findListedRelative,
    buildCacheUpdates: (relative) => [upsertProfile(relative)],
    onSuccess: onAdded,
  });
}

export function useRelativeDetails(profileId: string): UseQueryResult<RelativeDetails> {
  return useRouteQuery(routes.getRelativeDetails, { params: { profileId } }, { gcTime: 0 });
}

export function useUpdateRelative(
  profileId: string,
  onUpdated: (relative: Profile) => void,
): AsyncAction<Partial<NewRelative>> {
  return useApiAction({
    change: { topic: 'profiles', profileId },
    sendRequest: (api, body: Partial<NewRelative>) =>
      api.callRoute(routes.updateRelative, { params: { profileId }, body }),
    buildCacheUpdates: (relative) => [upsertProfile(relative)],
    onSuccess: onUpdated,
  });
}

/** `onRequested` receives another profile than `profileId` when the old one cannot be reopened. */
export function useRequestConsent(
  profileId: string,
  onRequested: (relative: Profile) => void,
): AsyncAction<ConsentRequest> {
  return useApiAction({
    change: { topic: 'profiles', profileId },
    sendRequest: (api, body: ConsentRequest) =>
      api.callRoute(routes.requestConsent, { params: { profileId }, body }),
    buildCacheUpdates: (relative) => [upsertProfile(relative)],
    onSuccess: onRequested,
  });
}

export function useConfirmConsent(profileId: string): AsyncAction<string> {
  return useApiAction({
    change: { topic: 'profiles', profileId },
    sendRequest: (api, verificationCode: string) =>
      api.callRoute(routes.confirmConsent, { params: { profileId }, body: { verificationCode } }),
    buildCacheUpdates: (relative) => [upsertProfile(relative)],
  });
}

export function useRevokeConsent(profileId: string): AsyncAction<void> {
  const revocation = { consentStatus: 'revoked', revocationCause: 'accountHolder' } as const;

  return useApiAction({
    change: { topic: 'profiles', profileId },
    sendRequest: (api) => api.callRoute(routes.revokeConsent, { params: { profileId } }),
    buildCacheUpdates: () => [
      updateProfileList((profiles) =>
        profiles.map((profile) =>
          profile.id === profileId ? { ...profile, ...revocation } : profile,
        ),
      ),
    ],
  });
}

export function useRemoveRelative(profileId: string, onRemoved: () => void): AsyncAction<void> {
  return useApiAction({
    change: { topic: 'profiles', profileId },
    sendRequest: (api) => api.callRoute(routes.removeRelative, { params: { profileId } }),
    buildCacheUpdates: () => [
      updateProfileList((profiles) => profiles.filter(({ id }) => id !== profileId)),
    ],
    onSuccess: onRemoved,
  });
}
