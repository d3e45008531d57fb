import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../../src/ports/file-picker';
import { previewFiles } from './preview-local-files';

/** Every source opens the browser's file dialog. */
export const previewFilePicker: FilePicker = {
  pickFile: async (source) => {
    const type = source === 'files' ? ['application/pdf', 'image/*'] : 'image/*';
    const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    if (!asset?.file) return 'cancelled';

    const { uri, name, file } = asset;
    previewFiles.set(uri, file);
    return { uri, name, mimeType: file.type, sizeBytes: file.size };
  },

  recoverPickedFile: async () => 'cancelled',
};
