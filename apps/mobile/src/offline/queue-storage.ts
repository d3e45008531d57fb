import { ApiError } from '@portal/contract/errors';
import { buildProfileValueName, type AccountStorage } from './account-storage';
import type { QueueItem, QueueItemKey } from './queue-item';

const ITEM_NAME_PATTERN = /^profile\.([^.]+)\.queue\.([^.]+)\.([^.]+)$/;

/** Each item has its own value, so an unreadable one affects no other. */
export function buildQueueItemName({ profileId, kind, id }: QueueItemKey): string {
  return buildProfileValueName(profileId, `queue.${kind}.${id}`);
}

export async function listQueueItemKeys(storage: AccountStorage): Promise<QueueItemKey[]> {
  const names = await storage.listNames();

  return names.flatMap((name) => {
    const [, profileId, kind, id] = ITEM_NAME_PATTERN.exec(name) ?? [];
    return profileId && kind && id ? { profileId, kind, id } : [];
  });
}

/** Resolves to null when the item cannot be read, decrypted or parsed. */
export async function readQueueItem(
  storage: AccountStorage,
  key: QueueItemKey,
): Promise<QueueItem | null> {
  try {
    const text = await storage.getItem(buildQueueItemName(key));
    return text === null ? null : (JSON.parse(text) as QueueItem);
  } catch {
    return null;
  }
}

export async function writeQueueItem(storage: AccountStorage, item: QueueItem): Promise<void> {
  // A closed storage ignores a write, which would report the item as saved.
  if (storage.isClosed) {
    throw new ApiError('unauthenticated', `Cannot queue id=${item.id}: the storage is closed`);
  }
  await storage.setItem(buildQueueItemName(item), JSON.stringify(item));
}
