import { ApiError } from '@portal/contract/errors';
import { SnapshotStore } from '../react/snapshot-store';
import { buildProfileValueName, type AccountStorage } from './account-storage';

export interface QueueItemKey {
  id: string;
  profileId: string;
}

/** Persists the items of one queue. Each has its own value, so an unreadable one affects no other. */
export class QueueStorage<Item extends QueueItemKey> {
  /** The items that the last read of their profile could not read, decrypt or parse. */
  readonly unreadableItems = new SnapshotStore<QueueItemKey[]>([]);
  readonly #storage: AccountStorage;
  readonly #queueName: string;

  constructor(storage: AccountStorage, queueName: string) {
    this.#storage = storage;
    this.#queueName = queueName;
  }

  /** An unreadable item stays in storage, because a later read may succeed. */
  async readItems(profileId: string): Promise<Item[]> {
    const namePrefix = this.#buildNamePrefix(profileId);
    const names = (await this.#storage.listNames()).filter((name) => name.startsWith(namePrefix));
    const items: Item[] = [];
    const unreadableItems: QueueItemKey[] = [];

    for (const name of names) {
      try {
        const text = await this.#storage.getItem(name);
        if (text !== null) items.push(JSON.parse(text) as Item);
      } catch {
        unreadableItems.push({ profileId, id: name.slice(namePrefix.length) });
      }
    }

    this.unreadableItems.setSnapshot([
      ...this.unreadableItems.getSnapshot().filter((item) => item.profileId !== profileId),
      ...unreadableItems,
    ]);
    return items;
  }

  async writeItem(item: Item): Promise<void> {
    // A closed storage ignores a write, which would report the item as saved.
    if (this.#storage.isClosed) {
      throw new ApiError('unauthenticated', `Cannot queue id=${item.id}: the storage is closed`);
    }
    await this.#storage.setItem(this.#buildName(item), JSON.stringify(item));
  }

  async removeItem(key: QueueItemKey): Promise<void> {
    await this.#storage.removeItem(this.#buildName(key));
    this.unreadableItems.setSnapshot(
      this.unreadableItems.getSnapshot().filter((item) => item.id !== key.id),
    );
  }

  #buildNamePrefix(profileId: string): string {
    return buildProfileValueName(profileId, `${this.#queueName}.`);
  }

  #buildName({ profileId, id }: QueueItemKey): string {
    return this.#buildNamePrefix(profileId) + id;
  }
}
