import { ApiError, hasErrorCode, isRetryableError } from '@portal/contract/errors';
import type { AccountCache } from '../api/account-cache';
import { SnapshotStore } from '../react/snapshot-store';
import type { QueueHandler, QueueItem, QueueItemKey, QueueServices } from './queue-item';
import {
  buildQueueItemName,
  listQueueItemKeys,
  readQueueItem,
  writeQueueItem,
} from './queue-storage';
import { SerialExecutor } from './serial-executor';

export type SendAttempt =
  | { status: 'sending'; fraction: number }
  /** `error` is null when the attempt was made before the app restarted. */
  | { status: 'failed'; error: unknown };

type ItemChange = { status: 'pending'; payload: unknown } | { status: 'deleted' };

function isPermanentRefusal(error: unknown): boolean {
  return !isRetryableError(error) && !hasErrorCode(error, 'unauthenticated');
}

/**
 * The writes that the server has not acknowledged. `items` changes only after the storage does, so a
 * visible item survives a restart.
 */
export class WriteQueue {
  readonly items = new SnapshotStore<QueueItem[]>([]);
  /** These stay in storage, because a later read may succeed. */
  readonly unreadableKeys = new SnapshotStore<QueueItemKey[]>([]);
  /** A new item has none until it is sent. */
  readonly attemptByItemId = new SnapshotStore<Record<string, SendAttempt | undefined>>({});

  readonly #services: QueueServices;
  readonly #cache: Pick<AccountCache, 'applyChange'>;
  readonly #handlers: QueueHandler[];
  readonly #abortControllerByItemId = new Map<string, AbortController>();
  readonly #heldItemIds = new Set<string>();
  readonly #updates = new SerialExecutor();
  readonly #flushes = new SerialExecutor();
  #profileIds: string[] = [];

  constructor(
    services: QueueServices,
    cache: Pick<AccountCache, 'applyChange'>,
    handlers: QueueHandler[],
  ) {
    this.#services = services;
    this.#cache = cache;
    this.#handlers = handlers;
  }

  /** Loads the stored items of `profileIds`, and aborts and unloads those of other profiles. */
  loadProfiles(profileIds: string[]): Promise<void> {
    return this.#updates.runTask(async () => {
      this.#profileIds = profileIds;
      for (const { id, profileId } of this.items.getSnapshot()) {
        if (!profileIds.includes(profileId)) this.#unloadItem(id);
      }

      const unreadableKeys: QueueItemKey[] = [];
      for (const key of await listQueueItemKeys(this.#services.storage)) {
        if (!profileIds.includes(key.profileId) || this.#findItem(key.id)) continue;

        const item = await readQueueItem(this.#services.storage, key);
        if (item) {
          this.#setAttempt(item.id, { status: 'failed', error: null });
          this.#loadItem(item);
        } else {
          unreadableKeys.push(key);
        }
      }
      this.unreadableKeys.setSnapshot(unreadableKeys);
    });
  }

  /** Unlike `items`, it waits for the stored items to load. */
  readItem(itemId: string): Promise<QueueItem | undefined> {
    return this.#updates.runTask(() => Promise.resolve(this.#findItem(itemId)));
  }

  /** Resolves when the item is stored. It does not send the item. */
  addItem(item: Omit<QueueItem, 'revision' | 'status'>): Promise<void> {
    return this.#updates.runTask(async () => {
      if (!this.#profileIds.includes(item.profileId)) {
        throw new Error(`Cannot queue id=${item.id}: profileId=${item.profileId} is not active`);
      }
      if (this.#findItem(item.id)) return;

      await this.#saveItem({ ...item, revision: 0, status: 'pending' });
    });
  }

  /** Resolves to false when `itemId` is not in the queue. */
  changeItem(itemId: string, change: ItemChange): Promise<boolean> {
    return this.#updates.runTask(async () => {
      const item = this.#findItem(itemId);
      if (item) await this.#saveItem({ ...item, ...change, revision: item.revision + 1 });

      return item !== undefined;
    });
  }

  /** Prevents sending `itemId` until `releaseItem` or a restart of the app. */
  holdItem(itemId: string): void {
    this.#heldItemIds.add(itemId);
  }

  releaseItem(itemId: string): void {
    this.#heldItemIds.delete(itemId);
  }

  /** Aborts the item's request, and deletes the item with its files. */
  discardItem(key: QueueItemKey): Promise<void> {
    return this.#updates.runTask(() => this.#removeItem(key));
  }

  /** Sends the items that are sent automatically, after any flush in progress. */
  async flushItems(): Promise<void> {
    await this.#flushes.runTask(async () => {
      for (const item of this.items.getSnapshot()) {
        const isDue = this.#findHandler(item)?.isSentAutomatically && item.status !== 'rejected';
        if (isDue) await this.sendItem(item.id);
      }
    });
  }

  /** Does nothing while the item is being sent. A failure is reported in `attemptByItemId`. */
  async sendItem(itemId: string): Promise<void> {
    if (this.#heldItemIds.has(itemId)) return;

    const item = this.#findItem(itemId);
    const handler = item && this.#findHandler(item);
    if (!item || !handler || this.#abortControllerByItemId.has(itemId)) return;

    const abortController = new AbortController();
    this.#abortControllerByItemId.set(itemId, abortController);
    this.#setAttempt(itemId, { status: 'sending', fraction: 0 });

    try {
      const cacheUpdates = await handler.sendItem(this.#services, item, {
        signal: abortController.signal,
        onProgress: (fraction) => this.#setAttempt(itemId, { status: 'sending', fraction }),
      });

      // The item leaves the queue after the refetch, so that it never disappears from the screen.
      const change = { topic: handler.topic, profileId: item.profileId, recordId: itemId };
      await this.#cache.applyChange(change, cacheUpdates);
      await this.#runUnlessChanged(item, () => this.#removeItem(item));
    } catch (error) {
      await this.#recordFailure(item, error);
    } finally {
      this.#abortControllerByItemId.delete(itemId);
    }
  }

  async #recordFailure(item: QueueItem, error: unknown): Promise<void> {
    if (item.status === 'pending' && isPermanentRefusal(error)) {
      const errorCode = error instanceof ApiError ? error.code : undefined;
      const rejectedItem: QueueItem = { ...item, status: 'rejected', errorCode };
      // After a failed write the item stays pending, and the next flush rejects it again.
      await this.#runUnlessChanged(item, () => this.#saveItem(rejectedItem)).catch(() => undefined);
    }
    this.#setAttempt(item.id, { status: 'failed', error });
  }

  /** An item that changed during its request has another revision, and must be sent again. */
  #runUnlessChanged(sentItem: QueueItem, update: () => Promise<void>): Promise<void> {
    return this.#updates.runTask(async () => {
      if (this.#findItem(sentItem.id)?.revision === sentItem.revision) await update();
    });
  }

  async #saveItem(item: QueueItem): Promise<void> {
    await writeQueueItem(this.#services.storage, item);
    this.#loadItem(item);
  }

  async #removeItem(key: QueueItemKey): Promise<void> {
    await this.#services.storage.removeItem(buildQueueItemName(key));
    this.#unloadItem(key.id);
    this.unreadableKeys.setSnapshot(
      this.unreadableKeys.getSnapshot().filter(({ id }) => id !== key.id),
    );
    this.#findHandler(key)?.deleteFiles?.(this.#services, key);
  }

  #loadItem(item: QueueItem): void {
    this.items.setSnapshot([...this.#listOtherItems(item.id), item]);
  }

  #unloadItem(itemId: string): void {
    this.#abortControllerByItemId.get(itemId)?.abort();
    this.items.setSnapshot(this.#listOtherItems(itemId));
  }

  #setAttempt(itemId: string, attempt: SendAttempt): void {
    this.attemptByItemId.setSnapshot({ ...this.attemptByItemId.getSnapshot(), [itemId]: attempt });
  }

  #findHandler({ kind }: QueueItemKey): QueueHandler | undefined {
    return this.#handlers.find((handler) => handler.kind === kind);
  }

  #findItem(itemId: string): QueueItem | undefined {
    return this.items.getSnapshot().find(({ id }) => id === itemId);
  }

  #listOtherItems(itemId: string): QueueItem[] {
    return this.items.getSnapshot().filter(({ id }) => id !== itemId);
  }
}
