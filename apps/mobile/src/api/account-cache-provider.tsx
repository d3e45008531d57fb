import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createPersistOptions } from '../offline/cache-persister';
import { useDependencies } from '../ports/portal-dependencies';
import { useRequiredContext } from '../react/use-required-context';
import { useSession } from '../session/session-context';
import { AccountCache } from './account-cache';

const AccountCacheContext = createContext<AccountCache | null>(null);

/** One query cache per session, restored from and saved to the account's encrypted storage. */
export function AccountCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useDependencies();
  const { api, storage } = useSession();
  const [cache] = useState(() => new AccountCache({ api, storage, clock }));
  const [persistOptions] = useState(() => createPersistOptions(cache.cacheStorage));

  useEffect(() => () => cache.cancelBackgroundRefetch(), [cache]);

  return (
    <PersistQueryClientProvider client={cache.queryClient} persistOptions={persistOptions}>
      <AccountCacheContext value={cache}>{children}</AccountCacheContext>
    </PersistQueryClientProvider>
  );
}

export function useAccountCache(): AccountCache {
  return useRequiredContext(AccountCacheContext, 'AccountCacheProvider');
}
