export interface TransferControls {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

interface Transfer extends TransferControls {
  url: string;
  fileUri: string;
}

export interface FileTransfer {
  /** Posts `fields` and the part `file` as multipart/form-data. Resolves for every HTTP status. */
  uploadFile: (
    transfer: Transfer & { token: string; fields: Record<string, string> },
  ) => Promise<{ status: number; body: string }>;
  /** Replaces the file at `fileUri`. Rejects unless the HTTP status is 2xx. */
  downloadFile: (transfer: Transfer & { token?: string }) => Promise<void>;
}
