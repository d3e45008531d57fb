import type { ShareSheet } from '../../src/ports/share-sheet';
import { readPreviewFile } from './preview-local-files';

/** Opens a file in a new tab, and saves a shared file as a download. */
export const previewShareSheet: ShareSheet = {
  openFile: async ({ uri }) => {
    window.open(URL.createObjectURL(readPreviewFile(uri)));
  },

  shareFile: async ({ uri }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(readPreviewFile(uri));
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
  },
};
