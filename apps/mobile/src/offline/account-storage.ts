import type { PortalDependencies } from '../ports/portal-dependencies';
import type { KeyValueStorage } from '../ports/storage';

// The number is the version of the storage format.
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

type StorageDependencies = Pick<PortalDependencies, 'keyValueStorage' | 'cryptography'>;

/** The signed-in account's encrypted values. Operations run in the order of their calls. */
export class AccountStorage {
  readonly #dependencies: StorageDependencies;
  readonly #encryptionKey: string;
  #lastOperation: Promise<unknown> = Promise.resolve();
  #isClosed = false;

  constructor(dependencies: StorageDependencies, encryptionKey: string) {
    this.#dependencies = dependencies;
    this.#encryptionKey = encryptionKey;
  }

  get isClosed(): boolean {
    return this.#isClosed;
  }

  /** Resolves to null for a missing value, and rejects for an unreadable one. */
  getItem(name: string): Promise<string | null> {
    const { keyValueStorage, cryptography } = this.#dependencies;

    return this.#enqueueOperation(async () => {
      const ciphertext = await keyValueStorage.getItem(KEY_PREFIX + name);
      return ciphertext === null ? null : cryptography.decryptText(ciphertext, this.#encryptionKey);
    });
  }

  /** Does nothing after `close`, so that a late write cannot restore data after sign-out. */
  async setItem(name: string, value: string): Promise<void> {
    if (this.#isClosed) return;
    const { keyValueStorage, cryptography } = this.#dependencies;

    await this.#enqueueOperation(async () => {
      await keyValueStorage.setItem(
        KEY_PREFIX + name,
        await cryptography.encryptText(value, this.#encryptionKey),
      );
    });
  }

  removeItem(name: string): Promise<void> {
    return this.#enqueueOperation(() =>
      this.#dependencies.keyValueStorage.removeItem(KEY_PREFIX + name),
    );
  }

  /** Removes the values of every profile that is not in `profileIds`. */
  retainProfiles(profileIds: string[]): Promise<void> {
    return this.#enqueueOperation(() =>
      removeMatchingKeys(this.#dependencies.keyValueStorage, (key) => {
        const profileId = PROFILE_KEY_PATTERN.exec(key)?.[1];
        return profileId !== undefined && !profileIds.includes(profileId);
      }),
    );
  }

  /** Resolves when the operations in progress have finished. */
  async close(): Promise<void> {
    this.#isClosed = true;
    await this.#lastOperation;
  }

  #enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.#lastOperation.then(operation);
    this.#lastOperation = result.catch(() => undefined);
    return result;
  }
}
