export interface TransferControls {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface MultipartBody {
  fields: Record<string, string>;
  /** Each is sent as a part named `file`, in this order. */
  fileUris: string[];
}

/** A transfer resolves for every HTTP status, and rejects when it gets no complete response. */
export interface FileTransfer {
  uploadFile: (
    transfer: TransferControls & MultipartBody & { url: string; token: string },
  ) => Promise<{ status: number; body: string }>;
  /** Replaces the file at `fileUri` when `status` is 200. */
  downloadFile: (
    transfer: TransferControls & { url: string; token?: string; fileUri: string },
  ) => Promise<{ status: number }>;
}
