import type { ErrorCode } from '@portal/contract/errors';
import type { CacheUpdate } from '../api/cache-updates';
import type { DataChange } from '../api/data-changes';
import type { SessionClient } from '../api/session-client';
import type { TransferControls } from '../ports/file-transfer';
import type { LocalFiles } from '../ports/local-files';
import type { AccountStorage } from './account-storage';

export interface QueueItemKey {
  /** The id of the record that the item creates, so sending it again creates no second one. */
  id: string;
  profileId: string;
  kind: string;
}

/** A write that the server has not acknowledged. This is the stored format. */
export interface QueueItem<Payload = unknown> extends QueueItemKey {
  /** The number of times that the user has edited or deleted the item in the queue. */
  revision: number;
  /** A `deleted` item is hidden. It stays queued because the server may have stored it already. */
  status: 'pending' | 'rejected' | 'deleted';
  /** The server's reason for the last rejection. */
  errorCode?: ErrorCode;
  payload: Payload;
}

export interface QueueServices {
  api: SessionClient;
  storage: AccountStorage;
  localFiles: LocalFiles;
}

/** What the queue needs to know about one kind of item. */
export interface QueueHandler<Payload = unknown> {
  /** Stored with each item, so it must never change. */
  kind: string;
  topic: DataChange['topic'];
  /** When false, an item is sent only by `WriteQueue.sendItem`. */
  isSentAutomatically: boolean;
  /** Must be idempotent. Resolves to the updates that write the result into the cache. */
  sendItem(
    services: QueueServices,
    item: QueueItem<Payload>,
    controls: TransferControls,
  ): Promise<CacheUpdate[]>;
  /** Runs when the item leaves the queue. */
  deleteFiles?(services: QueueServices, key: QueueItemKey): void;
}
