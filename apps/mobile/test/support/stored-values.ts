import { waitFor } from '@testing-library/react-native';
import { AccountStorage } from '../../src/offline/account-storage';
import { CACHE_VALUE_NAME } from '../../src/offline/cache-persister';
import { loadCredentials } from '../../src/session/stored-credentials';
import type { FakeDevice } from './fake-device';

export async function openAccountStorage(device: FakeDevice) {
  const { encryptionKey } = await loadCredentials(device);
  return new AccountStorage(device, encryptionKey);
}

export async function readPersistedCache(device: FakeDevice) {
  const storage = await openAccountStorage(device);
  return (await storage.getItem(CACHE_VALUE_NAME)) ?? '';
}

/** The cache is saved at most once a second, so wait for it before a restart. */
export function waitUntilCached(device: FakeDevice, text: string) {
  return waitFor(async () => expect(await readPersistedCache(device)).toContain(text));
}
