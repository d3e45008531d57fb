import type { PersonalDetails } from '@portal/contract/account';
import type { Profile } from '@portal/contract/family';
import type { Page } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiAction } from '../../api/use-api-action';
import { useRouteQuery } from '../../api/use-route-query';
import { useLanguage } from '../../i18n/language-provider';
import { useConnection } from '../../offline/connection-provider';
import type { AsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';

export function useProfileList(): UseQueryResult<Page<Profile>> {
  return useRouteQuery(routes.listProfiles, {}, { isPersisted: true });
}

export function useSavePersonalDetails(onSaved?: () => void): AsyncAction<PersonalDetails> {
  return useApiAction({
    change: { topic: 'profiles' },
    sendRequest: (api, body: PersonalDetails) =>
      api.callRoute(routes.savePersonalDetails, { body }),
    onSuccess: () => onSaved?.(),
  });
}

/** Keeps the language of emails and notifications equal to the app's language. */
export function useLanguageSync(): void {
  const { api } = useSession();
  const { language } = useLanguage();
  const { isOnline } = useConnection();

  useEffect(() => {
    // A failed request is sent again after the next reconnection or launch.
    if (isOnline) api.callRoute(routes.saveLanguage, { body: { language } }).catch(() => undefined);
  }, [api, language, isOnline]);
}
