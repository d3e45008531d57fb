import { routes } from '@portal/contract/route-table';
import type { Confirmation } from '../../ports/dialogs';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction, type AsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';

/** Deletes the account and its local data after the user accepts `confirmation`. */
export function useDeleteAccount(confirmation: Confirmation): AsyncAction<void> {
  const { dialogs } = useDependencies();
  const { api, closeDeletedAccount } = useSession();

  return useAsyncAction(async () => {
    if (!(await dialogs.confirmAction(confirmation))) return;

    await api.callRoute(routes.deleteAccount, {});
    await closeDeletedAccount();
  });
}
