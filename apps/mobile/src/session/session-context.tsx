import { routes } from '@portal/contract/route-table';
import { createContext, useState, type ReactNode } from 'react';
import { createSessionClient, type SessionClient } from '../api/session-client';
import { AccountStorage } from '../offline/account-storage';
import { CACHE_VALUE_NAME } from '../offline/cache-persister';
import { useConnection } from '../offline/connection-provider';
import { useDependencies } from '../ports/portal-dependencies';
import { useRequiredContext } from '../react/use-required-context';
import { LockExemptions } from './lock-exemptions';
import { eraseAccountData, saveCredentials, type Credentials } from './stored-credentials';

interface Session {
  token: string;
  api: SessionClient;
  storage: AccountStorage;
  lockExemptions: LockExemptions;
  /** Removes all local data of the account. It also works offline. */
  signOut: () => Promise<void>;
  /** Signs out of an account that has been deleted, and tells the user so. */
  closeDeletedAccount: () => Promise<void>;
}

interface SessionProviderProps {
  credentials: Credentials & { token: string };
  onSessionEnd: (remainingCredentials: Credentials | null) => void;
  onAccountDeleted: () => void;
  children: ReactNode;
}

const SessionContext = createContext<Session | null>(null);

/** Reads its props once. Mount it again for another session. */
export function SessionProvider({
  credentials,
  onSessionEnd,
  onAccountDeleted,
  children,
}: SessionProviderProps): ReactNode {
  const dependencies = useDependencies();
  const { createClient } = useConnection();

  const [session] = useState((): Session => {
    const { token } = credentials;
    const storage = new AccountStorage(dependencies, credentials.encryptionKey);
    let expiration = Promise.resolve();

    // Several requests can fail at once, also after sign-out, so each handler checks isClosed.
    const client = createClient({
      token,
      onExpired: () => {
        if (!storage.isClosed) expiration = expireSession();
      },
      onAccountDeleted: () => {
        if (!storage.isClosed) void closeDeletedAccount();
      },
    });
    const api = createSessionClient(dependencies, client, token);

    async function expireSession(): Promise<void> {
      await storage.close();
      await storage.removeItem(CACHE_VALUE_NAME);
      dependencies.localFiles.deleteDownloads();

      const expiredCredentials = { ...credentials, token: null };
      await saveCredentials(dependencies, expiredCredentials);
      onSessionEnd(expiredCredentials);
    }

    async function signOut(): Promise<void> {
      await storage.close();
      // An expiration in progress must not save credentials after the erasure.
      await expiration.catch(() => undefined);

      // Offline this request fails, and the session expires unused because its token is erased.
      api.callRoute(routes.deleteSession, {}).catch(() => undefined);
      await eraseAccountData(dependencies);
      onSessionEnd(null);
    }

    function closeDeletedAccount(): Promise<void> {
      onAccountDeleted();
      return signOut();
    }

    return {
      token,
      api,
      storage,
      lockExemptions: new LockExemptions(),
      signOut,
      closeDeletedAccount,
    };
  });

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
