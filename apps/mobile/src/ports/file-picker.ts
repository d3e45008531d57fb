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

export type PickResult = PickedFile | 'cancelled' | 'permissionDenied';

export interface FilePicker {
  pickFile: (source: FileSource) => Promise<PickResult>;
  /** Returns, once, the photo that was picked while Android had destroyed the app's activity. */
  recoverPickedFile: () => Promise<PickResult>;
}
