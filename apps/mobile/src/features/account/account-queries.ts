import type { Account, PersonalDetails } from '@portal/contract/account';
import type { Profile } from '@portal/contract/family';
import type { Language } from '@portal/contract/fields';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccountCache } from '../../api/account-cache-provider';
import { replaceResponse, updateResponse, type CacheUpdate } from '../../api/cache-updates';
import { useApiAction } from '../../api/use-api-action';
import { useRouteQuery } from '../../api/use-route-query';
import { useLanguage } from '../../i18n/language-provider';
import type { AsyncAction } from '../../react/use-async-action';

export function useProfileList(): UseQueryResult<Page<Profile>> {
  return useRouteQuery(routes.listProfiles, {}, { isPersisted: true });
}

/** The profile list is never outdated, so an action that changes it must update it. */
export function updateProfileList(update: (profiles: Profile[]) => Profile[]): CacheUpdate {
  return updateResponse(routes.listProfiles, {}, (page) => ({
    ...page,
    items: update(page.items),
  }));
}

export function useAccount(): UseQueryResult<Account> {
  return useRouteQuery(routes.getAccount, {});
}

export function useSavePersonalDetails(): AsyncAction<PersonalDetails> {
  return useApiAction({
    change: { topic: 'profiles' },
    sendRequest: (api, body: PersonalDetails) =>
      api.callRoute(routes.savePersonalDetails, { body }),
  });
}

export function useUpdatePersonalDetails(
  onUpdated: () => void,
): AsyncAction<Partial<PersonalDetails>> {
  return useApiAction({
    change: { topic: 'profiles' },
    sendRequest: (api, body: Partial<PersonalDetails>) =>
      api.callRoute(routes.updatePersonalDetails, { body }),
    buildCacheUpdates: (account, { name }) => [
      replaceResponse(routes.getAccount, {}, account),
      updateProfileList((profiles) =>
        profiles.map((profile) =>
          name && profile.relation === 'self' ? { ...profile, name } : profile,
        ),
      ),
    ],
    onSuccess: onUpdated,
  });
}

export function useSaveLanguage(): AsyncAction<Language> {
  const { changeLanguage } = useLanguage();

  return useApiAction({
    change: { topic: 'account' },
    sendRequest: (api, language: Language) =>
      api.callRoute(routes.saveLanguage, { body: { language } }),
    buildCacheUpdates: (_output, language) => [
      updateResponse(routes.getAccount, {}, (account) => ({ ...account, language })),
    ],
    onSuccess: (_output, language) => changeLanguage(language),
  });
}

/** The language belongs to the account, so the app adopts it at sign-in and when it changes. */
export function useAccountLanguage(): void {
  const accountLanguage = useAccount().data?.language;
  const changeLanguage = useEffectEvent(useLanguage().changeLanguage);
  const cache = useAccountCache();
  const previousLanguage = useRef(useLanguage().language);

  useEffect(() => {
    if (!accountLanguage) return;
    void changeLanguage(accountLanguage);

    // The server names units and catalogue items in the account's language.
    if (accountLanguage !== previousLanguage.current) void cache.refetchAllQueries();
    previousLanguage.current = accountLanguage;
  }, [accountLanguage, cache]);
}
