import { buildProfileValueName, type AccountStorage } from '../../offline/account-storage';
import type { PortalDependencies } from '../../ports/portal-dependencies';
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
  token: string;
  storage: AccountStorage;
  /** Runs after a failure too, because the server may have stored the document. */
  refetchDocuments: () => Promise<void>;
}

function buildValueName(profileId: string): string {
  return buildProfileValueName(profileId, 'uploads');
}

/** An upload is persisted before it is sent, and stays until the server acknowledges it. */
export class UploadQueue {
  readonly #options: UploadQueueOptions;
  readonly #listeners = new Set<() => void>();
  readonly #abortControllerByUploadId = new Map<string, AbortController>();
  /** Has an entry for each active profile. */
  readonly #restorationByProfileId = new Map<string, Promise<void>>();
  #uploads: QueuedUpload[] = [];

  constructor(options: UploadQueueOptions) {
    this.#options = options;
  }

  getUploads = (): QueuedUpload[] => this.#uploads;

  subscribeToUploads = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** Restores the persisted uploads of `profileIds`, and aborts and unloads all others. */
  setActiveProfiles(profileIds: string[]): void {
    for (const profileId of this.#restorationByProfileId.keys()) {
      if (!profileIds.includes(profileId)) this.#restorationByProfileId.delete(profileId);
    }
    for (const upload of this.#uploads) {
      if (!profileIds.includes(upload.profileId)) this.#unloadUpload(upload);
    }
    for (const profileId of profileIds) {
      if (this.#isActiveProfile(profileId)) continue;
      this.#restorationByProfileId.set(profileId, this.#restoreUploads(profileId));
    }
  }

  /** Resolves when `upload` and a copy of `sourceUri` are persisted. The transfer continues. */
  async addUpload(upload: DocumentUpload, sourceUri: string): Promise<void> {
    const { localFiles } = this.#options.dependencies;
    await this.#restorationByProfileId.get(upload.profileId);

    try {
      await localFiles.copyFile(sourceUri, this.#getFileUri(upload));
      if (!this.#isActiveProfile(upload.profileId)) {
        throw new Error(`profileId=${upload.profileId} is not active`);
      }

      this.#setUploads([
        ...this.#uploads,
        { ...upload, state: { status: 'sending', fraction: 0 } },
      ]);
      await this.#persistUploads(upload.profileId);
    } catch (error) {
      await this.removeUpload(upload);
      throw error;
    }

    void this.sendUpload(upload);
  }

  /** Does nothing while `upload` is being sent. A failure is reported in the upload's `state`. */
  async sendUpload(upload: DocumentUpload): Promise<void> {
    if (!this.#hasUpload(upload) || this.#abortControllerByUploadId.has(upload.id)) return;

    const { dependencies, token, refetchDocuments } = this.#options;
    const abortController = new AbortController();
    this.#abortControllerByUploadId.set(upload.id, abortController);
    this.#setState(upload, { status: 'sending', fraction: 0 });

    try {
      await sendDocument(
        dependencies,
        token,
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
  async removeUpload(upload: DocumentUpload): Promise<void> {
    this.#unloadUpload(upload);
    await this.#persistUploads(upload.profileId);
    this.#options.dependencies.localFiles.deleteFile(this.#getFileUri(upload));
  }

  async #restoreUploads(profileId: string): Promise<void> {
    // An unreadable value must not block new uploads.
    const json = await this.#options.storage.getItem(buildValueName(profileId)).catch(() => null);
    if (json === null || !this.#isActiveProfile(profileId)) return;

    const persistedUploads: DocumentUpload[] = JSON.parse(json);
    const restoredUploads = persistedUploads
      .filter((upload) => !this.#hasUpload(upload))
      .map((upload) => ({ ...upload, state: this.#buildFailureState(upload, null) }));
    this.#setUploads([...this.#uploads, ...restoredUploads]);
  }

  async #persistUploads(profileId: string): Promise<void> {
    if (!this.#isActiveProfile(profileId)) return;

    const uploads: DocumentUpload[] = this.#uploads
      .filter((upload) => upload.profileId === profileId)
      .map(({ id, details }) => ({ id, profileId, details }));
    await this.#options.storage.setItem(buildValueName(profileId), JSON.stringify(uploads));
  }

  #unloadUpload({ id }: DocumentUpload): void {
    this.#abortControllerByUploadId.get(id)?.abort();
    this.#setUploads(this.#uploads.filter((upload) => upload.id !== id));
  }

  #isActiveProfile(profileId: string): boolean {
    return this.#restorationByProfileId.has(profileId);
  }

  #hasUpload({ id }: DocumentUpload): boolean {
    return this.#uploads.some((upload) => upload.id === id);
  }

  #getFileUri({ id, profileId }: DocumentUpload): string {
    const { localFiles } = this.#options.dependencies;
    return localFiles.prepareFileUri({ area: 'uploads', profileId, fileName: id });
  }

  #buildFailureState(upload: DocumentUpload, error: unknown): UploadState {
    const hasFile = this.#options.dependencies.localFiles.hasFile(this.#getFileUri(upload));
    return hasFile ? { status: 'failed', error } : { status: 'fileMissing' };
  }

  #setState({ id }: DocumentUpload, state: UploadState): void {
    this.#setUploads(
      this.#uploads.map((upload) => (upload.id === id ? { ...upload, state } : upload)),
    );
  }

  #setUploads(uploads: QueuedUpload[]): void {
    this.#uploads = uploads;
    for (const listener of this.#listeners) listener();
  }
}
