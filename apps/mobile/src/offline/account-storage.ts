import type { PortalDependencies } from '../ports/portal-dependencies';
import type { KeyValueStorage } from '../ports/storage';
import { SerialExecutor } from './serial-executor';

// The number is the version of the encryption format.
const KEY_PREFIX = 'account.1.';
const PROFILE_KEY_PATTERN = /\.profile\.([\da-f-]{36})\./;

/** A value with such a name is removed when the account loses access to `profileId`. */
export function buildProfileValueName(profileId: string, name: string): string {
  return `profile.${profileId}.${name}`;
}

async function removeMatchingKeys(
  keyValueStorage: KeyValueStorage,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  await Promise.all(keys.filter(isMatch).map((key) => keyValueStorage.removeItem(key)));
}

export function removeAccountValues(keyValueStorage: KeyValueStorage): Promise<void> {
  return removeMatchingKeys(keyValueStorage, (key) => key.startsWith(KEY_PREFIX));
}

export type StorageDependencies = Pick<
  PortalDependencies,
  'keyValueStorage' | 'cryptography' | 'localFiles'
>;

/** The signed-in account's encrypted values and files. Operations on values run in the order of their calls. */
export class AccountStorage {
  readonly #dependencies: StorageDependencies;
  readonly #encryptionKey: string;
  readonly #operations = new SerialExecutor();
  #isClosed = false;

  constructor(dependencies: StorageDependencies, encryptionKey: string) {
    this.#dependencies = dependencies;
    this.#encryptionKey = encryptionKey;
  }

  get isClosed(): boolean {
    return this.#isClosed;
  }

  async listNames(): Promise<string[]> {
    const { keyValueStorage } = this.#dependencies;
    const keys = await this.#operations.runTask(() => keyValueStorage.getAllKeys());

    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  /** Resolves to null for a missing value, and rejects for an unreadable one. */
  getItem(name: string): Promise<string | null> {
    const { keyValueStorage, cryptography } = this.#dependencies;

    return this.#operations.runTask(async () => {
      const ciphertext = await keyValueStorage.getItem(KEY_PREFIX + name);
      return ciphertext === null ? null : cryptography.decryptText(ciphertext, this.#encryptionKey);
    });
  }

  /** Does nothing after `close`, so that a late write cannot restore data after sign-out. */
  async setItem(name: string, value: string): Promise<void> {
    if (this.#isClosed) return;
    const { keyValueStorage, cryptography } = this.#dependencies;

    await this.#operations.runTask(async () => {
      await keyValueStorage.setItem(
        KEY_PREFIX + name,
        await cryptography.encryptText(value, this.#encryptionKey),
      );
    });
  }

  removeItem(name: string): Promise<void> {
    return this.#operations.runTask(() =>
      this.#dependencies.keyValueStorage.removeItem(KEY_PREFIX + name),
    );
  }

  async encryptFile(sourceUri: string, destinationUri: string): Promise<void> {
    const { cryptography, localFiles } = this.#dependencies;
    const plaintext = await localFiles.readFile(sourceUri);
    const ciphertext = await cryptography.encryptBytes(plaintext, this.#encryptionKey);

    await localFiles.writeFile(destinationUri, ciphertext);
  }

  async decryptFile(sourceUri: string, destinationUri: string): Promise<void> {
    const { cryptography, localFiles } = this.#dependencies;
    const ciphertext = await localFiles.readFile(sourceUri);
    const plaintext = await cryptography.decryptBytes(ciphertext, this.#encryptionKey);

    await localFiles.writeFile(destinationUri, plaintext);
  }

  /** Removes the values of every profile that is not in `profileIds`. */
  retainProfiles(profileIds: string[]): Promise<void> {
    return this.#operations.runTask(() =>
      removeMatchingKeys(this.#dependencies.keyValueStorage, (key) => {
        const profileId = PROFILE_KEY_PATTERN.exec(key)?.[1];
        return profileId !== undefined && !profileIds.includes(profileId);
      }),
    );
  }

  /** Resolves when the operations in progress have finished. */
  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#operations.waitUntilIdle();
  }
}
