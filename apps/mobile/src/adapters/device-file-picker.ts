import { UPLOAD_MIME_TYPES } from '@portal/contract/documents';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FilePicker, PickResult } from '../ports/file-picker';

const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function convertImageResult({ assets }: ImagePickerResult): PickResult {
  // The picker can omit the size and the type. The compressor decodes by content.
  return (assets ?? []).map(({ uri, mimeType }) => ({
    uri,
    name: null,
    mimeType: mimeType ?? 'image/jpeg',
    sizeBytes: new File(uri).size,
  }));
}

async function pickDocument(): Promise<PickResult> {
  const { assets } = await getDocumentAsync({
    type: UPLOAD_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (!asset) return [];

  const { uri, name, mimeType } = asset;
  const file = new File(uri);
  return [{ uri, name, mimeType: mimeType ?? file.type, sizeBytes: file.size }];
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? convertImageResult(await launchCameraAsync(IMAGE_OPTIONS)) : 'permissionDenied';
}

export const deviceFilePicker: FilePicker = {
  pickFiles: async (source, maxFileCount) => {
    if (source === 'files') return pickDocument();
    if (source === 'camera') return takePhoto();

    // The system photo picker needs no permission.
    const result = await launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: maxFileCount > 1,
      selectionLimit: maxFileCount,
      orderedSelection: true,
    });
    return convertImageResult(result);
  },

  recoverPickedFiles: async () => {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertImageResult(result) : [];
  },
};
