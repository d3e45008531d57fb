import type { Account } from '@portal/contract/account';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/use-route-query';
import type { Confirmation } from '../../ports/dialogs';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';

export function useAccount(): UseQueryResult<Account> {
  // A form reads its default values once, so it must not start from a cached response.
  return useRouteQuery(routes.getAccount, {}, { gcTime: 0 });
}

/** Deletes the account and its local data after the user accepts `confirmation`. */
export function useDeleteAccount(confirmation: Confirmation): AsyncAction<void> {
  const { dialogs } = useDependencies();
  const { api, signOut } = useSession();

  return useAsyncAction(async () => {
    if (!(await dialogs.confirmAction(confirmation))) return;

    await api.callRoute(routes.deleteAccount, {});
    await signOut();
  });
}
