import type { ShareSheet } from '../../src/ports/share-sheet';
import { readPreviewFile } from './preview-local-files';

/** Opens a file in a new tab, and saves shared text as a download. */
export const previewShareSheet: ShareSheet = {
  openFile: async ({ uri }) => {
    window.open(URL.createObjectURL(readPreviewFile(uri)));
  },

  shareTextFile: async ({ fileName, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
