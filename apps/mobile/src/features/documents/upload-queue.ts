import type { SessionClient } from '../../api/session-client';
import type { AccountStorage } from '../../offline/account-storage';
import { QueueStorage, type QueueItemKey } from '../../offline/queue-storage';
import type { PortalDependencies } from '../../ports/portal-dependencies';
import { SnapshotStore } from '../../react/snapshot-store';
import { sendDocument, type DocumentUpload } from './send-document';

type UploadState =
  | { status: 'sending'; fraction: number }
  /** `error` is null when the app ended during the upload. */
  | { status: 'failed'; error: unknown }
  /** The system has purged the file, so a retry cannot succeed. */
  | { status: 'fileMissing' };

export interface QueuedUpload extends DocumentUpload {
  state: UploadState;
}

interface UploadQueueOptions {
  dependencies: Pick<PortalDependencies, 'apiBaseUrl' | 'fileTransfer' | 'localFiles'>;
  api: SessionClient;
  storage: AccountStorage;
  /** Runs after a failure too, because the server may have stored the document. */
  refetchDocuments: () => Promise<void>;
}

/** An upload is persisted before it is sent, and stays until the server acknowledges it. */
export class UploadQueue {
  readonly store = new SnapshotStore<QueuedUpload[]>([]);
  readonly storage: QueueStorage<DocumentUpload>;
  readonly #options: UploadQueueOptions;
  readonly #abortControllerByUploadId = new Map<string, AbortController>();
  #activeProfileIds: string[] = [];

  constructor(options: UploadQueueOptions) {
    this.storage = new QueueStorage(options.storage, 'uploads');
    this.#options = options;
  }

  /** Restores the persisted uploads of `profileIds`, and aborts and unloads all others. */
  setActiveProfiles(profileIds: string[]): void {
    const addedProfileIds = profileIds.filter((profileId) => !this.#isActiveProfile(profileId));
    this.#activeProfileIds = profileIds;

    for (const upload of this.store.getSnapshot()) {
      if (!this.#isActiveProfile(upload.profileId)) this.#unloadUpload(upload);
    }
    for (const profileId of addedProfileIds) void this.#restoreUploads(profileId);
  }

  /** Resolves when `upload` and a copy of `sourceUri` are persisted. The transfer continues. */
  async addUpload(upload: DocumentUpload, sourceUri: string): Promise<void> {
    const { localFiles } = this.#options.dependencies;

    try {
      await localFiles.copyFile(sourceUri, this.#getFileUri(upload));
      if (!this.#isActiveProfile(upload.profileId)) {
        throw new Error(`profileId=${upload.profileId} is not active`);
      }

      this.store.setSnapshot([
        ...this.store.getSnapshot(),
        { ...upload, state: { status: 'sending', fraction: 0 } },
      ]);
      await this.storage.writeItem(upload);
    } catch (error) {
      await this.removeUpload(upload);
      throw error;
    }

    void this.sendUpload(upload);
  }

  /** Does nothing while `upload` is being sent. A failure is reported in the upload's `state`. */
  async sendUpload(upload: DocumentUpload): Promise<void> {
    if (!this.#hasUpload(upload) || this.#abortControllerByUploadId.has(upload.id)) return;

    const { api, refetchDocuments } = this.#options;
    const abortController = new AbortController();
    this.#abortControllerByUploadId.set(upload.id, abortController);
    this.#setState(upload, { status: 'sending', fraction: 0 });

    try {
      await sendDocument(
        api,
        { ...upload, fileUri: this.#getFileUri(upload) },
        {
          signal: abortController.signal,
          onProgress: (fraction) => this.#setState(upload, { status: 'sending', fraction }),
        },
      );
      await refetchDocuments();
      if (this.#hasUpload(upload)) await this.removeUpload(upload);
    } catch (error) {
      if (this.#hasUpload(upload)) this.#setState(upload, this.#buildFailureState(upload, error));
      void refetchDocuments();
    } finally {
      this.#abortControllerByUploadId.delete(upload.id);
    }
  }

  /** Aborts the transfer, and deletes the persisted upload and its file. */
  async removeUpload(upload: QueueItemKey): Promise<void> {
    this.#unloadUpload(upload);
    await this.storage.removeItem(upload);
    this.#options.dependencies.localFiles.deleteFile(this.#getFileUri(upload));
  }

  async #restoreUploads(profileId: string): Promise<void> {
    const persistedUploads = await this.storage.readItems(profileId);
    if (!this.#isActiveProfile(profileId)) return;

    const restoredUploads = persistedUploads
      .filter((upload) => !this.#hasUpload(upload))
      .map((upload) => ({ ...upload, state: this.#buildFailureState(upload, null) }));
    this.store.setSnapshot([...this.store.getSnapshot(), ...restoredUploads]);
  }

  #unloadUpload({ id }: QueueItemKey): void {
    this.#abortControllerByUploadId.get(id)?.abort();
    this.store.setSnapshot(this.store.getSnapshot().filter((upload) => upload.id !== id));
  }

  #isActiveProfile(profileId: string): boolean {
    return this.#activeProfileIds.includes(profileId);
  }

  #hasUpload({ id }: DocumentUpload): boolean {
    return this.store.getSnapshot().some((upload) => upload.id === id);
  }

  #getFileUri({ id, profileId }: QueueItemKey): string {
    const { localFiles } = this.#options.dependencies;
    return localFiles.prepareFileUri({ area: 'uploads', profileId, fileName: id });
  }

  #buildFailureState(upload: DocumentUpload, error: unknown): UploadState {
    const hasFile = this.#options.dependencies.localFiles.hasFile(this.#getFileUri(upload));
    return hasFile ? { status: 'failed', error } : { status: 'fileMissing' };
  }

  #setState({ id }: DocumentUpload, state: UploadState): void {
    this.store.setSnapshot(
      this.store.getSnapshot().map((upload) => (upload.id === id ? { ...upload, state } : upload)),
    );
  }
}
