import type { RouteDefinition } from '@portal/contract/route';
import { waitFor } from '@testing-library/react-native';
import { PREFETCHED_ROUTES } from '../../src/api/prefetched-queries';
import { isRouteQuery } from '../../src/api/query-keys';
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

/** `waitUntilCached` for a `text` that another response can contain too, as Home's and Health's do. */
export function waitUntilRouteCached(device: FakeDevice, route: RouteDefinition, text: string) {
  return waitFor(async () => {
    const { queries } = JSON.parse(await readPersistedCache(device)).clientState;
    const routeQueries = queries.filter(({ queryKey }) => isRouteQuery(queryKey, route));

    expect(JSON.stringify(routeQueries)).toContain(text);
  });
}

/** The prefetches are the last requests of a launch. Pass the last profile of the account. */
export function waitUntilPrefetched(device: FakeDevice, { profileId }: { profileId: string }) {
  return waitUntilRouteCached(device, PREFETCHED_ROUTES.at(-1), profileId);
}

/** No screen waits for the app configuration, which has the emergency number and the server's time. */
export function waitUntilConfigurationStored(device: FakeDevice) {
  return waitFor(async () =>
    expect(await device.keyValueStorage.getAllKeys()).toContain('app-configuration'),
  );
}
