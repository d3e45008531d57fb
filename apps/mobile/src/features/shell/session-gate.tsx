import { useEffect, useState, type ReactNode } from 'react';
import { AccountCacheProvider } from '../../api/account-cache-provider';
import { migrateStorage } from '../../offline/migrate-storage';
import { useDependencies, type PortalDependencies } from '../../ports/portal-dependencies';
import { SessionProvider } from '../../session/session-context';
import { loadCredentials, type Credentials } from '../../session/stored-credentials';
import { AppLock } from '../app-lock/app-lock';
import { useReminderRemoval } from '../medication-reminders/use-notification-sync';
import { useDeviceUnregistration } from '../notifications/device-registration';
import { AccountDeletedScreen } from '../settings/account-deleted-screen';
import { SignInFlow } from '../sign-in/sign-in-flow';
import { ProfileGate } from './profile-gate';

async function openStoredAccount(dependencies: PortalDependencies): Promise<Credentials | null> {
  const credentials = await loadCredentials(dependencies);
  if (credentials) await migrateStorage(dependencies, credentials.encryptionKey);

  return credentials;
}

/** Shows Sign-in until there is a session, and `children` once the account is ready. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [credentials, setCredentials] = useState<Credentials | null>();
  const [isAccountDeleted, setIsAccountDeleted] = useState(false);

  useEffect(() => {
    void openStoredAccount(dependencies)
      .then(setCredentials, () => setCredentials(null))
      .finally(dependencies.appLifecycle.hideSplashScreen);
  }, [dependencies]);

  const isSignedOut = credentials !== undefined && !credentials?.token;
  useDeviceUnregistration(isSignedOut);
  useReminderRemoval(isSignedOut);

  if (credentials === undefined) return null;
  if (!credentials && isAccountDeleted)
    return <AccountDeletedScreen onClose={() => setIsAccountDeleted(false)} />;
  if (!credentials?.token)
    return <SignInFlow hasSessionExpired={credentials !== null} onSignedIn={setCredentials} />;

  return (
    <SessionProvider
      credentials={{ ...credentials, token: credentials.token }}
      onSessionEnd={setCredentials}
      onAccountDeleted={() => setIsAccountDeleted(true)}
    >
      <AccountCacheProvider>
        <AppLock>
          <ProfileGate>{children}</ProfileGate>
        </AppLock>
      </AccountCacheProvider>
    </SessionProvider>
  );
}
