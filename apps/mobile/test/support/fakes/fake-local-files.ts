const PROFILE_URI_PATTERN = /^file:\/\/\/profiles\/([^/]+)\//;

export function createFakeLocalFiles({ files }) {
  return {
    prepareFileUri: ({ area, profileId, fileName }) =>
      `file:///profiles/${profileId}/${area}/${fileName}`,

    hasFile: (uri) => files.has(uri),

    readFile: async (uri) => {
      if (!files.has(uri)) throw new Error(`No file has uri=${uri}`);
      return files.get(uri);
    },

    writeFile: async (uri, content) => void files.set(uri, content),

    /** Deletes what iOS may delete on low storage. */
    purgeCacheDirectory: () => {
      for (const uri of files.keys()) if (!uri.includes('/queue/')) files.delete(uri);
    },

    deleteFile: (uri) => files.delete(uri),

    deleteDownloads: (profileId = '') => {
      for (const uri of files.keys())
        if (uri.includes(`${profileId}/downloads/`)) files.delete(uri);
    },

    retainProfiles: async (profileIds) => {
      for (const uri of files.keys()) {
        const profileId = PROFILE_URI_PATTERN.exec(uri)?.[1];
        if (profileId && !profileIds.includes(profileId)) files.delete(uri);
      }
    },
  };
}
