export interface LocalFiles {
  /** Deletes the files of every profile that is not in `profileIds`. */
  retainProfiles: (profileIds: string[]) => Promise<void>;
}
