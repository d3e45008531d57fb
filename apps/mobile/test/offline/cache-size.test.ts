import { routes } from '@portal/contract/route-table';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { buildQueryKey } from '../../src/api/query-keys';
import { AccountStorage } from '../../src/offline/account-storage';
import { createPersistOptions } from '../../src/offline/cache-persister';
import { FakeClock } from '../support/fakes/fake-clock';
import { MemoryStorage } from '../support/fakes/memory-storage';
import { nodeCryptography } from '../support/fakes/node-cryptography';

const PROFILE_LIST_KEY = buildQueryKey(routes.listProfiles, {});
const CARD_KEY = buildQueryKey(routes.getEmergencyCard, { params: { profileId: 'profile' } });
const QUERY_COUNT = 500;

const keyValueStorage = new MemoryStorage();
let persistedKeys;

// Saves a cache of 10 MB in which the profile list and an emergency card are the oldest queries.
beforeAll(async () => {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, meta: { isPersisted: true } } },
  });
  queryClient.setQueryData(PROFILE_LIST_KEY, 'ş'.repeat(10_000), { updatedAt: 1 });
  queryClient.setQueryData(CARD_KEY, 'ş'.repeat(10_000), { updatedAt: 1 });
  for (let index = 1; index <= QUERY_COUNT; index++) {
    queryClient.setQueryData([null, 'query', index], 'ş'.repeat(10_000), { updatedAt: 1 + index });
  }

  const storage = new AccountStorage(
    { keyValueStorage, cryptography: nodeCryptography },
    await nodeCryptography.generateKey(),
  );
  const options = createPersistOptions({
    storage,
    clock: new FakeClock(),
    isOutdated: () => false,
  });
  await persistQueryClientSave({ queryClient, ...options });

  const { clientState } = await options.persister.restoreClient();
  persistedKeys = clientState.queries.map((query) => query.queryKey);
});

test('stores less than 1 MB', () => {
  expect([...keyValueStorage.values.values()].join('').length).toBeLessThan(1_000_000);
});

test('keeps the most recent query', () => {
  expect(persistedKeys).toContainEqual([null, 'query', QUERY_COUNT]);
});

test('keeps the profile list although it is the oldest query', () => {
  expect(persistedKeys).toContainEqual(PROFILE_LIST_KEY);
});

test('keeps an emergency card although it is the oldest query', () => {
  expect(persistedKeys).toContainEqual(CARD_KEY);
});
