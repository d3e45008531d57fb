import type { AccountStorage } from '../../offline/account-storage';
import type { SyncedType } from '../../ports/health-store';
import { SnapshotStore } from '../../react/snapshot-store';
import { convertToPhoneTime } from '../../time/phone-time';
import { createCheckpoint, parseCheckpoint, type SyncCheckpoint } from './sync-checkpoint';
import { syncSamplePage } from './sync-samples';
import { syncSteps } from './sync-steps';
import type { SyncContext } from './upload-changes';

const CHECKPOINT_VALUE_NAME = 'health-sync';

type SyncDependencies = Omit<SyncContext, 'signal'>;

export interface SyncStatus {
  /** Null until sync is turned on for the first time. */
  checkpoint: SyncCheckpoint | null;
  /** Null while no sync is running. `fraction` is the share of the types that are complete. */
  progress: { type: SyncedType; fraction: number } | null;
  failure: 'denied' | 'unavailable' | 'interrupted' | null;
}

/** Copies the health store to the self profile. `store` reports its progress and failures. */
export class HealthSync {
  readonly store = new SnapshotStore<SyncStatus>({
    checkpoint: null,
    progress: null,
    failure: null,
  });
  readonly #dependencies: SyncDependencies;
  readonly #storage: AccountStorage;
  #activeRun: AbortController | null = null;

  constructor(dependencies: SyncDependencies, storage: AccountStorage) {
    this.#dependencies = dependencies;
    this.#storage = storage;
  }

  /** An unreadable checkpoint leaves sync off. Turning it on again imports without duplicates. */
  async loadCheckpoint(): Promise<void> {
    const text = await this.#storage.getItem(CHECKPOINT_VALUE_NAME).catch(() => null);
    this.#updateStatus({ checkpoint: text ? parseCheckpoint(text) : null });
  }

  /** Asks for permission. Sync stays off unless it is granted. */
  async enableSync(): Promise<void> {
    try {
      const access = await this.#dependencies.healthStore.requestAccess();
      this.#updateStatus({ failure: access === 'granted' ? null : access });
      if (access === 'granted') await this.#setEnabled(true);
    } catch {
      this.#updateStatus({ failure: 'unavailable' });
    }
  }

  /** The entries that were imported stay. */
  async disableSync(): Promise<void> {
    this.cancelSync();
    this.#updateStatus({ failure: null });
    await this.#setEnabled(false);
  }

  /** Continues from the checkpoint. Does nothing while sync is off or running. */
  async runSync(): Promise<void> {
    const { checkpoint } = this.store.getSnapshot();
    if (!checkpoint?.isEnabled || this.#activeRun) return;

    const run = new AbortController();
    this.#activeRun = run;
    this.#updateStatus({ failure: null });

    const failure = await this.#syncTypes(checkpoint, run.signal).catch(
      () => 'interrupted' as const,
    );
    if (run.signal.aborted) return;

    this.#activeRun = null;
    this.#updateStatus({ progress: null, failure });
  }

  /** Sends no further samples. The next run reads the page in progress again. */
  cancelSync(): void {
    this.#activeRun?.abort();
    this.#activeRun = null;
    this.#updateStatus({ progress: null });
  }

  async #syncTypes(
    initialCheckpoint: SyncCheckpoint,
    signal: AbortSignal,
  ): Promise<SyncStatus['failure']> {
    const context = { ...this.#dependencies, signal };
    const { healthStore, clock } = context;

    const types = await healthStore.listReadableTypes();
    if (types.length === 0) return 'denied';

    let checkpoint = initialCheckpoint;
    for (const [index, type] of types.entries()) {
      let hasMore = true;

      while (hasMore && !signal.aborted) {
        this.#updateStatus({ progress: { type, fraction: index / types.length } });
        const result =
          type === 'steps'
            ? await syncSteps(context, checkpoint)
            : await syncSamplePage(context, checkpoint, type);

        ({ checkpoint, hasMore } = result);
        if (!signal.aborted) await this.#saveCheckpoint(checkpoint);
      }
    }

    const lastSyncedAt = convertToPhoneTime(clock.now(), clock);
    if (!signal.aborted) await this.#saveCheckpoint({ ...checkpoint, lastSyncedAt });
    return null;
  }

  #setEnabled(isEnabled: boolean): Promise<void> {
    const checkpoint =
      this.store.getSnapshot().checkpoint ?? createCheckpoint(this.#dependencies.clock);
    return this.#saveCheckpoint({ ...checkpoint, isEnabled });
  }

  async #saveCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    this.#updateStatus({ checkpoint });
    await this.#storage.setItem(CHECKPOINT_VALUE_NAME, JSON.stringify(checkpoint));
  }

  #updateStatus(changes: Partial<SyncStatus>): void {
    this.store.setSnapshot({ ...this.store.getSnapshot(), ...changes });
  }
}
