import type { RouteDefinition } from '@portal/contract/route';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { findQueryRoute } from '../api/query-keys';
import { AccountStorage, type StorageDependencies } from './account-storage';
import { CACHE_VALUE_NAME, CACHE_VERSION } from './cache-persister';
import type { QueueItem, QueueItemKey } from './queue-item';
import { buildQueueItemName, writeQueueItem } from './queue-storage';

// Version 1 had one queue for entries and one for uploads, and stored an upload's file unencrypted.
const VERSION_1_KEY_PREFIX = 'account.1.';
const VERSION_1_CACHE_NAME = 'query-cache';
const VERSION_1_ITEM_NAME_PATTERN = /^profile\.([^.]+)\.(entries|uploads)\.([^.]+)$/;

/** The fields that appointments, documents and timeline items have gained since version 1. */
const ADDED_RECORD_FIELDS = {
  bookedBy: { kind: 'account', name: null, isOwnAccount: true },
  code: '',
  criticalCount: 0,
  currency: null,
  fee: null,
  flaggedCount: 0,
  followUpDate: null,
  instructions: '',
  isActive: true,
  isAttendanceUnconfirmed: false,
  location: '',
  preparation: '',
  pageCount: null,
  rxNames: [],
  reason: '',
  title: '',
};

interface Version1Entry extends Pick<QueueItem, 'revision' | 'status'> {
  input: unknown;
}

interface Version1Upload {
  details: object;
}

interface Migration extends StorageDependencies {
  storage: AccountStorage;
  encryptionKey: string;
}

/** Resolves to null for a corrupt value. Rejects when the read fails, as a later one may succeed. */
async function readValue<Value>(migration: Migration, name: string): Promise<Value | null> {
  const { keyValueStorage, cryptography, encryptionKey } = migration;
  const ciphertext = await keyValueStorage.getItem(VERSION_1_KEY_PREFIX + name);

  try {
    return JSON.parse(await cryptography.decryptText(ciphertext ?? '', encryptionKey)) as Value;
  } catch {
    return null;
  }
}

/** The queue cannot parse this value, so it reports the item to the user. */
function writeUnreadableItem({ storage }: Migration, key: QueueItemKey): Promise<void> {
  return storage.setItem(buildQueueItemName(key), 'unreadable');
}

async function migrateEntry(migration: Migration, name: string, key: QueueItemKey): Promise<void> {
  const entry = await readValue<Version1Entry>(migration, name);
  if (!entry) return writeUnreadableItem(migration, key);

  const { revision, status, input: payload } = entry;
  await writeQueueItem(migration.storage, { ...key, revision, status, payload });
}

async function migrateUpload(migration: Migration, name: string, key: QueueItemKey): Promise<void> {
  const { storage, localFiles } = migration;
  const location = { profileId: key.profileId, fileName: key.id };
  const fileUri = localFiles.prepareFileUri({ ...location, area: 'uploads' });

  if (localFiles.hasFile(fileUri)) {
    await storage.encryptFile(fileUri, localFiles.prepareFileUri({ ...location, area: 'queue' }));
    localFiles.deleteFile(fileUri);
  }

  const upload = await readValue<Version1Upload>(migration, name);
  if (!upload) return writeUnreadableItem(migration, key);

  await writeQueueItem(storage, {
    ...key,
    revision: 0,
    status: 'pending',
    payload: { title: '', ...upload.details },
  });
}

/** Gives every record every added field. The response schema then strips those that do not apply. */
function addRecordFields(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data), (_name, value: unknown) =>
    typeof value === 'object' && value !== null && 'id' in value
      ? { ...ADDED_RECORD_FIELDS, ...value }
      : value,
  );
}

/** Returns undefined when `data` still lacks a field that this version's screens read. */
function parseCachedData(route: RouteDefinition | undefined, data: unknown): unknown {
  if (!route?.response) return undefined;

  const pagesSchema = z.object({
    pages: z.array(route.response),
    pageParams: z.array(z.unknown()),
  });
  return pagesSchema.or(route.response).safeParse(addRecordFields(data)).data;
}

async function migrateCache(migration: Migration): Promise<void> {
  const cache = await readValue<PersistedClient>(migration, VERSION_1_CACHE_NAME);
  if (!cache) return;

  const queries = cache.clientState.queries.flatMap((query) => {
    const data = parseCachedData(findQueryRoute(query.queryKey), query.state.data);
    return data === undefined ? [] : { ...query, state: { ...query.state, data } };
  });
  await migration.storage.setItem(
    CACHE_VALUE_NAME,
    JSON.stringify({ ...cache, buster: CACHE_VERSION, clientState: { mutations: [], queries } }),
  );
}

async function migrateValue(migration: Migration, name: string): Promise<void> {
  const [, profileId = '', queueName, id = ''] = VERSION_1_ITEM_NAME_PATTERN.exec(name) ?? [];

  if (queueName === 'entries') {
    await migrateEntry(migration, name, { id, profileId, kind: 'indicatorEntry' });
  } else if (queueName === 'uploads') {
    await migrateUpload(migration, name, { id, profileId, kind: 'upload' });
  } else if (name === VERSION_1_CACHE_NAME) {
    await migrateCache(migration);
  } else {
    return;
  }
  await migration.storage.removeItem(name);
}

/**
 * Converts what version 1 stored. An old value is removed after its new one is written, so the next
 * launch repeats a step that failed or was interrupted. It never rejects.
 */
export async function migrateStorage(
  dependencies: StorageDependencies,
  encryptionKey: string,
): Promise<void> {
  const storage = new AccountStorage(dependencies, encryptionKey);
  const names = await storage.listNames().catch(() => []);

  for (const name of names) {
    await migrateValue({ ...dependencies, storage, encryptionKey }, name).catch(() => undefined);
  }
}
