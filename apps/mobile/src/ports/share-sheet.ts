interface TextFile {
  /** The temporary file is removed with this profile's other files. */
  profileId: string;
  /** One path segment. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Hands a file to an app that the user chooses. Each function rejects when no app accepts it. */
export interface ShareSheet {
  openFile: (file: { uri: string; mimeType: string }) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
}
