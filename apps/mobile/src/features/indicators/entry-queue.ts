import type { ApiClient } from '@portal/contract/api-client';
import type { EntryInput } from '@portal/contract/indicators';
import type { AccountStorage } from '../../offline/account-storage';
import { QueueStorage } from '../../offline/queue-storage';
import { SerialExecutor } from '../../offline/serial-executor';
import { SnapshotStore } from '../../react/snapshot-store';
import { sendQueuedEntry, type QueuedEntry } from './queued-entry';

interface EntryQueueDependencies {
  api: ApiClient;
  storage: AccountStorage;
  /** Awaited before `entries` leave the queue, so that they never disappear from the screen. */
  onAcknowledged: (profileId: string, entries: QueuedEntry[]) => Promise<void>;
}

type EntryChange = { status: 'pending'; input: EntryInput } | { status: 'deleted' };

/**
 * New entries that the server has not acknowledged. `store` changes only after the storage does, so
 * a visible entry survives a restart.
 */
export class EntryQueue {
  readonly store = new SnapshotStore<QueuedEntry[]>([]);
  readonly storage: QueueStorage<QueuedEntry>;
  readonly #dependencies: EntryQueueDependencies;
  readonly #updates = new SerialExecutor();
  readonly #flushes = new SerialExecutor();

  constructor(dependencies: EntryQueueDependencies) {
    this.storage = new QueueStorage(dependencies.storage, 'entries');
    this.#dependencies = dependencies;
  }

  /** Loads the stored entries of `profileIds` and unloads those of other profiles. */
  loadProfiles(profileIds: string[]): Promise<void> {
    return this.#updates.runTask(async () => {
      const storedEntries = await Promise.all(profileIds.map((id) => this.storage.readItems(id)));
      const newEntries = storedEntries.flat().filter((entry) => !this.#findEntry(entry.id));
      const entries = [...this.store.getSnapshot(), ...newEntries];

      this.store.setSnapshot(entries.filter((entry) => profileIds.includes(entry.profileId)));
    });
  }

  addEntry(entry: Pick<QueuedEntry, 'id' | 'profileId' | 'input'>): Promise<void> {
    return this.#updates.runTask(async () => {
      if (this.#findEntry(entry.id)) return;
      await this.#saveEntry({ ...entry, revision: 0, status: 'pending' });
    });
  }

  /** Resolves to false when `entryId` is not in the queue. */
  changeEntry(entryId: string, change: EntryChange): Promise<boolean> {
    return this.#updates.runTask(async () => {
      const entry = this.#findEntry(entryId);
      if (entry) await this.#saveEntry({ ...entry, ...change, revision: entry.revision + 1 });

      return entry !== undefined;
    });
  }

  /** Sends the entries, after any flush in progress. A failure leaves them for the next flush. */
  async flushEntries(): Promise<void> {
    await this.#flushes.runTask(() => {
      const profileIds = new Set(this.store.getSnapshot().map((entry) => entry.profileId));
      return Promise.allSettled([...profileIds].map((profileId) => this.#flushProfile(profileId)));
    });
  }

  async #flushProfile(profileId: string): Promise<void> {
    const { api, onAcknowledged } = this.#dependencies;
    const acknowledgedEntries: QueuedEntry[] = [];

    for (const entry of this.store.getSnapshot()) {
      if (entry.profileId !== profileId || entry.status === 'rejected') continue;

      const outcome = await sendQueuedEntry(api, entry);
      if (outcome === 'retryable') break;
      if (outcome === 'acknowledged') acknowledgedEntries.push(entry);
      else await this.#applyOutcome(entry, outcome);
    }
    if (acknowledgedEntries.length === 0) return;

    await onAcknowledged(profileId, acknowledgedEntries);
    for (const entry of acknowledgedEntries) await this.#applyOutcome(entry, 'acknowledged');
  }

  #applyOutcome(sentEntry: QueuedEntry, outcome: 'acknowledged' | 'rejected'): Promise<void> {
    return this.#updates.runTask(async () => {
      // An entry that changed during its request has another revision, and is sent again.
      if (this.#findEntry(sentEntry.id)?.revision !== sentEntry.revision) return;

      if (outcome === 'acknowledged') await this.#removeEntry(sentEntry);
      else await this.#saveEntry({ ...sentEntry, status: 'rejected' });
    });
  }

  async #saveEntry(entry: QueuedEntry): Promise<void> {
    await this.storage.writeItem(entry);
    this.store.setSnapshot([...this.#listOtherEntries(entry.id), entry]);
  }

  async #removeEntry(entry: QueuedEntry): Promise<void> {
    await this.storage.removeItem(entry);
    this.store.setSnapshot(this.#listOtherEntries(entry.id));
  }

  #findEntry(entryId: string): QueuedEntry | undefined {
    return this.store.getSnapshot().find((entry) => entry.id === entryId);
  }

  #listOtherEntries(entryId: string): QueuedEntry[] {
    return this.store.getSnapshot().filter((entry) => entry.id !== entryId);
  }
}
