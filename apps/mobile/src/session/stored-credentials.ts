import { z } from 'zod';
import { removeAccountValues } from '../offline/account-storage';
import type { PortalDependencies } from '../ports/portal-dependencies';

const CREDENTIALS_KEY = 'credentials.1';

// The iOS keychain outlives the app. This marker does not, so a reinstalled app starts signed out.
const INSTALLATION_MARKER_KEY = 'installed';

const credentialsSchema = z.object({
  userId: z.string(),
  /** Null after the session has expired. The account's queued data then waits for its next sign-in. */
  token: z.string().nullable(),
  encryptionKey: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

type Dependencies = Pick<
  PortalDependencies,
  'secureStorage' | 'keyValueStorage' | 'cryptography' | 'localFiles'
>;

export async function loadCredentials({
  secureStorage,
  keyValueStorage,
}: Dependencies): Promise<Credentials | null> {
  if (!(await keyValueStorage.getItem(INSTALLATION_MARKER_KEY))) return null;

  const text = await secureStorage.getItem(CREDENTIALS_KEY);
  return text === null ? null : credentialsSchema.parse(JSON.parse(text));
}

export async function saveCredentials(
  { secureStorage, keyValueStorage }: Dependencies,
  credentials: Credentials,
): Promise<void> {
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

/** The encryption key goes first, so that an interruption leaves no readable value. */
export async function eraseAccountData({
  secureStorage,
  keyValueStorage,
  localFiles,
}: Dependencies): Promise<void> {
  await secureStorage.removeItem(CREDENTIALS_KEY);
  await removeAccountValues(keyValueStorage);
  await localFiles.retainProfiles([]);
}

/** Keeps the stored data when it belongs to `session.userId`, and erases it otherwise. */
export async function storeNewSession(
  dependencies: Dependencies,
  { userId, token }: { userId: string; token: string },
): Promise<Credentials> {
  const previousCredentials = await loadCredentials(dependencies).catch(() => null);
  const isSameAccount = previousCredentials?.userId === userId;
  if (!isSameAccount) await eraseAccountData(dependencies);

  const encryptionKey = isSameAccount
    ? previousCredentials.encryptionKey
    : await dependencies.cryptography.generateKey();
  const credentials = { userId, token, encryptionKey };
  await saveCredentials(dependencies, credentials);

  return credentials;
}
