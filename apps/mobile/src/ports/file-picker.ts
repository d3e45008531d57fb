export type FileSource = 'files' | 'gallery' | 'camera';

/** A temporary copy that the app owns and may delete. */
export interface PickedFile {
  uri: string;
  /** Null for a photo without a meaningful name. */
  name: string | null;
  /** As the phone reports it. The server detects the real type. */
  mimeType: string;
  sizeBytes: number;
}

/** The files in the order of selection, where the system reports it. None after a cancellation. */
export type PickResult = PickedFile[] | 'permissionDenied';

export interface FilePicker {
  /** Only `gallery` yields several files. An older Android picker can exceed `maxFileCount`. */
  pickFiles: (source: FileSource, maxFileCount: number) => Promise<PickResult>;
  /** Returns, once, the photos that were picked while Android had destroyed the app's activity. */
  recoverPickedFiles: () => Promise<PickResult>;
}
