import type { LocalFiles } from '../../src/ports/local-files';

/** The preview's file system, by URI. A page reload empties it. */
export const previewFiles = new Map<string, Blob>();

export function readPreviewFile(uri: string): Blob {
  const file = previewFiles.get(uri);
  if (!file) throw new Error(`No preview file has uri=${uri}`);

  return file;
}

export const previewLocalFiles: LocalFiles = {
  prepareFileUri: ({ area, profileId, fileName }) => `${profileId}/${area}/${fileName}`,

  hasFile: (uri) => previewFiles.has(uri),

  readFile: async (uri) => new Uint8Array(await readPreviewFile(uri).arrayBuffer()),

  writeFile: async (uri, content) => {
    previewFiles.set(uri, new Blob([content.slice()]));
  },

  deleteFile: (uri) => previewFiles.delete(uri),

  deleteDownloads: (profileId = '') => {
    for (const uri of previewFiles.keys()) {
      if (uri.includes(`${profileId}/downloads/`)) previewFiles.delete(uri);
    }
  },

  retainProfiles: async (profileIds) => {
    if (profileIds.length === 0) previewFiles.clear();
  },
};
