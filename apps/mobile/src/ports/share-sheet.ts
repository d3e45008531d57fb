interface LocalFile {
  uri: string;
  mimeType: string;
}

/** Hands a file to an app that the user chooses. Each function rejects when no app accepts it. */
export interface ShareSheet {
  /** Offers the apps that can display the file. */
  openFile: (file: LocalFile) => Promise<void>;
  /** Offers the apps that can send or save the file. One may still read it after this resolves. */
  shareFile: (file: LocalFile) => Promise<void>;
}
