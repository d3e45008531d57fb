export interface FileLocation {
  /** Neither is backed up. On low storage the system purges `downloads`, and iOS `uploads` too. */
  area: 'uploads' | 'downloads';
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
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (uri: string) => void;
  /** Deletes the files of every profile that is not in `profileIds`. */
  retainProfiles: (profileIds: string[]) => Promise<void>;
}
