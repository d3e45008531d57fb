import type { ApiClient } from '@portal/contract/api-client';
import { ApiError } from '@portal/contract/errors';
import type { EntryInput } from '@portal/contract/indicators';
import { buildProfileValueName, type AccountStorage } from '../../offline/account-storage';
import { sendQueuedEntry, type QueuedEntry, type SendOutcome } from './queued-entry';
import { SnapshotStore } from '../../react/snapshot-store';

interface EntryQueueDependencies {
  api: ApiClient;
  storage: AccountStorage;
  /** Awaited before sent entries leave the queue, so that they never disappear from the screen. */
  refetchProfile: (profileId: string) => Promise<void>;
}

type EntryKey = Pick<QueuedEntry, 'profileId' | 'id'>;
type EntryChange = { status: 'pending'; input: EntryInput } | { status: 'deleted' };
type SendResult = { entry: QueuedEntry; outcome: SendOutcome };

function buildValueName(profileId: string): string {
  return buildProfileValueName(profileId, 'entry-queue');
}

function applySendResults(entries: QueuedEntry[], results: SendResult[]): QueuedEntry[] {
  return entries.flatMap((entry): QueuedEntry[] => {
    // An entry that changed during its request has another revision, and is sent again.
    const result = results.find(
      (item) => item.entry.id === entry.id && item.entry.revision === entry.revision,
    );
    if (!result) return [entry];

    return result.outcome === 'rejected' ? [{ ...entry, status: 'rejected' }] : [];
  });
}

/**
 * New entries that the server has not acknowledged, in one encrypted value per profile. `store`
 * changes only after the value is written, so a visible entry survives a restart.
 */
export class EntryQueue {
  readonly store = new SnapshotStore<QueuedEntry[]>([]);
  readonly #dependencies: EntryQueueDependencies;
  #lastWrite: Promise<unknown> = Promise.resolve();
  #lastFlush: Promise<unknown> = Promise.resolve();

  constructor(dependencies: EntryQueueDependencies) {
    this.#dependencies = dependencies;
  }

  /** Forgets the entries of other profiles. A value that cannot be read is left in storage. */
  async loadProfiles(profileIds: string[]): Promise<void> {
    this.store.setSnapshot(
      this.store.getSnapshot().filter((entry) => profileIds.includes(entry.profileId)),
    );
    await Promise.allSettled(
      profileIds.map((profileId) => this.#updateEntries(profileId, (entries) => entries)),
    );
  }

  async addEntry({ profileId, id }: EntryKey, input: EntryInput): Promise<void> {
    await this.#updateEntries(profileId, (entries) =>
      entries.some((entry) => entry.id === id)
        ? entries
        : [...entries, { id, profileId, input, revision: 0, status: 'pending' }],
    );
  }

  /** Resolves to false when the entry is not in the queue. */
  async changeEntry({ profileId, id }: EntryKey, change: EntryChange): Promise<boolean> {
    const updatedEntries = await this.#updateEntries(profileId, (entries) =>
      entries.map((entry) =>
        entry.id === id ? { ...entry, ...change, revision: entry.revision + 1 } : entry,
      ),
    );
    return updatedEntries.some((entry) => entry.id === id);
  }

  /** Sends the entries, after any flush in progress. A failure leaves them for the next flush. */
  async flushEntries(): Promise<void> {
    this.#lastFlush = this.#lastFlush.then(() => {
      const profileIds = new Set(this.store.getSnapshot().map((entry) => entry.profileId));
      return Promise.allSettled([...profileIds].map((profileId) => this.#flushProfile(profileId)));
    });
    await this.#lastFlush;
  }

  async #flushProfile(profileId: string): Promise<void> {
    const { api, refetchProfile } = this.#dependencies;
    const results: SendResult[] = [];

    for (const entry of this.store.getSnapshot()) {
      if (entry.profileId !== profileId || entry.status === 'rejected') continue;

      const outcome = await sendQueuedEntry(api, entry);
      if (outcome === 'retryable') break;
      results.push({ entry, outcome });
    }
    if (results.length === 0) return;

    await refetchProfile(profileId);
    await this.#updateEntries(profileId, (entries) => applySendResults(entries, results));
  }

  /** Reads, transforms and writes the value of `profileId`. Calls run one at a time. */
  #updateEntries(
    profileId: string,
    transformEntries: (entries: QueuedEntry[]) => QueuedEntry[],
  ): Promise<QueuedEntry[]> {
    const { storage } = this.#dependencies;

    const write = this.#lastWrite.then(async () => {
      const storedText = (await storage.getItem(buildValueName(profileId))) ?? '[]';
      const entries = transformEntries(JSON.parse(storedText) as QueuedEntry[]);
      const text = JSON.stringify(entries);

      if (storage.isClosed) throw new ApiError('unauthenticated', 'The account storage is closed');
      if (text !== storedText) await storage.setItem(buildValueName(profileId), text);

      const otherEntries = this.store.getSnapshot().filter((item) => item.profileId !== profileId);
      this.store.setSnapshot([...otherEntries, ...entries]);
      return entries;
    });

    this.#lastWrite = write.catch(() => undefined);
    return write;
  }
}
