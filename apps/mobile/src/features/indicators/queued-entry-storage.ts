import { ApiError } from '@portal/contract/errors';
import { buildProfileValueName, type AccountStorage } from '../../offline/account-storage';
import type { QueuedEntry } from './queued-entry';

const VALUE_NAME_SUFFIX = '.queued-entry';

/** Each entry has its own value, so an unreadable value affects no other entry. */
function buildValueName({ profileId, id }: QueuedEntry): string {
  return buildProfileValueName(profileId, id + VALUE_NAME_SUFFIX);
}

/** Returns the entries of all profiles. An unreadable value stays in storage for the next read. */
export async function readQueuedEntries(storage: AccountStorage): Promise<QueuedEntry[]> {
  const names = (await storage.listNames()).filter((name) => name.endsWith(VALUE_NAME_SUFFIX));
  const texts = await Promise.all(names.map((name) => storage.getItem(name).catch(() => null)));

  return texts.filter((text) => text !== null).map((text) => JSON.parse(text) as QueuedEntry);
}

export async function writeQueuedEntry(storage: AccountStorage, entry: QueuedEntry): Promise<void> {
  // A closed storage ignores a write, which would report the entry as saved.
  if (storage.isClosed) {
    throw new ApiError('unauthenticated', `Cannot queue id=${entry.id}: the storage is closed`);
  }
  await storage.setItem(buildValueName(entry), JSON.stringify(entry));
}

export function removeQueuedEntry(storage: AccountStorage, entry: QueuedEntry): Promise<void> {
  return storage.removeItem(buildValueName(entry));
}
