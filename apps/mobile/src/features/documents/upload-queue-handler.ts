import { MAX_PAGE_COUNT, type DocumentDetails } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import { replaceResponse } from '../../api/cache-updates';
import type { QueueHandler, QueueItem } from '../../offline/queue-item';
import type { LocalFiles } from '../../ports/local-files';
import { sendDocument } from './send-document';

/** An upload without `fileCount` has one file. */
type UploadPayload = DocumentDetails & { fileCount?: number };

export type QueuedUpload = QueueItem<UploadPayload>;

type UploadKey = Pick<QueuedUpload, 'id' | 'profileId'>;

/** The native upload reads a file, so a decrypted copy exists for the duration of a transfer. */
interface UploadUris {
  encryptedUri: string;
  decryptedUri: string;
}

export function prepareUploadUris(
  localFiles: LocalFiles,
  { id, profileId }: UploadKey,
  fileIndex: number,
): UploadUris {
  const fileName = fileIndex === 0 ? id : `${id}-${fileIndex}`;

  return {
    encryptedUri: localFiles.prepareFileUri({ area: 'queue', profileId, fileName }),
    decryptedUri: localFiles.prepareFileUri({ area: 'uploads', profileId, fileName }),
  };
}

function listUploadUris(localFiles: LocalFiles, key: UploadKey, fileCount = 1): UploadUris[] {
  return Array.from({ length: fileCount }, (_value, index) =>
    prepareUploadUris(localFiles, key, index),
  );
}

export function hasUploadFiles(localFiles: LocalFiles, upload: QueuedUpload): boolean {
  const uris = listUploadUris(localFiles, upload, upload.payload.fileCount);
  return uris.every(({ encryptedUri }) => localFiles.hasFile(encryptedUri));
}

/** Tries every file index, because the `fileCount` of an unreadable item is unknown. */
export function deleteUploadFiles(localFiles: LocalFiles, key: UploadKey): void {
  for (const { encryptedUri, decryptedUri } of listUploadUris(localFiles, key, MAX_PAGE_COUNT)) {
    localFiles.deleteFile(encryptedUri);
    localFiles.deleteFile(decryptedUri);
  }
}

export const uploadQueueHandler: QueueHandler<UploadPayload> = {
  kind: 'upload',
  topic: 'documents',
  // A transfer can be 20 MB of mobile data, so only the user repeats it.
  isSentAutomatically: false,

  sendItem: async ({ api, storage, localFiles }, { id, profileId, payload }, controls) => {
    const { fileCount, ...details } = payload;
    const uris = listUploadUris(localFiles, { id, profileId }, fileCount);
    const fileUris = uris.map(({ decryptedUri }) => decryptedUri);

    try {
      for (const { encryptedUri, decryptedUri } of uris)
        await storage.decryptFile(encryptedUri, decryptedUri);
      const document = await sendDocument(api, { id, profileId, details, fileUris }, controls);

      const params = { profileId, documentId: id };
      return [replaceResponse(routes.getDocument, { params }, document)];
    } finally {
      for (const uri of fileUris) localFiles.deleteFile(uri);
    }
  },

  deleteFiles: ({ localFiles }, key) => deleteUploadFiles(localFiles, key),
};
