const PROFILE_URI_PATTERN = /^file:\/\/\/profiles\/([^/]+)\//;

export function createFakeLocalFiles({ files }) {
  return {
    prepareFileUri: ({ area, profileId, fileName }) =>
      `file:///profiles/${profileId}/${area}/${fileName}`,

    hasFile: (uri) => files.has(uri),

    copyFile: jest.fn(async (sourceUri, destinationUri) => {
      if (!files.has(sourceUri)) throw new Error(`No file has uri=${sourceUri}`);
      files.set(destinationUri, files.get(sourceUri));
    }),

    deleteFile: (uri) => files.delete(uri),

    retainProfiles: async (profileIds) => {
      for (const uri of files.keys()) {
        const profileId = PROFILE_URI_PATTERN.exec(uri)?.[1];
        if (profileId && !profileIds.includes(profileId)) files.delete(uri);
      }
    },
  };
}
