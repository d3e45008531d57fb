export interface FileLocation {
  /**
   * - `queue`: never purged. iOS backs it up, so it may hold only encrypted files.
   * - `uploads`, `downloads`: never backed up. The system may purge them on low storage.
   */
  area: 'queue' | 'uploads' | 'downloads';
  profileId: string;
  fileName: string;
}

export interface LocalFiles {
  /**
   * Creates the directory of `location` and returns the file's URI. Never persist the URI: an app
   * update changes it on iOS.
   */
  prepareFileUri: (location: FileLocation) => string;
  hasFile: (uri: string) => boolean;
  readFile: (uri: string) => Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeFile: (uri: string, content: Uint8Array) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (uri: string) => void;
  /** Deletes the `downloads` area of `profileId`, or else of every profile. It is not encrypted. */
  deleteDownloads: (profileId?: string) => void;
  /** Deletes the files of every profile that is not in `profileIds`. */
  retainProfiles: (profileIds: string[]) => Promise<void>;
}
