import type { Account } from '@portal/contract/account';
import { routes } from '@portal/contract/route-table';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from '../../api/use-route-query';

export function useAccount(): UseQueryResult<Account> {
  // A form reads its default values once, so it must not start from a cached response.
  return useRouteQuery(routes.getAccount, {}, { gcTime: 0 });
}
