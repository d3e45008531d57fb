export interface FileLocation {
  /** The system can purge `downloads`, but not `uploads`. */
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
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile: (uri: string) => void;
  /** Deletes the files of every profile that is not in `profileIds`. */
  retainProfiles: (profileIds: string[]) => Promise<void>;
}
