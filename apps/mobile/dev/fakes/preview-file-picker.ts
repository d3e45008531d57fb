import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/ports/file-picker';
import { previewFiles } from './preview-local-files';

/** Every source opens the browser's file dialog. */
export const previewFilePicker: FilePicker = {
  pickFiles: async (source, maxFileCount) => {
    const { assets } = await getDocumentAsync({
      type: source === 'files' ? ['application/pdf', 'image/*'] : 'image/*',
      multiple: source === 'gallery' && maxFileCount > 1,
      base64: false,
    });

    return (assets ?? []).flatMap(({ uri, name, file }) => {
      if (!file) return [];

      previewFiles.set(uri, file);
      return { uri, name, mimeType: file.type, sizeBytes: file.size };
    });
  },

  recoverPickedFiles: async () => [],
};
