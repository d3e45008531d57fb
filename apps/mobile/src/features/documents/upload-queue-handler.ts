import type { DocumentDetails } from '@portal/contract/documents';
import { routes } from '@portal/contract/route-table';
import { replaceResponse } from '../../api/cache-updates';
import type { QueueHandler, QueueItem } from '../../offline/queue-item';
import type { LocalFiles } from '../../ports/local-files';
import { sendDocument } from './send-document';

export type QueuedUpload = QueueItem<DocumentDetails>;

/** The native upload reads a file, so a decrypted copy exists for the duration of a transfer. */
export function prepareUploadUris(
  localFiles: LocalFiles,
  { id: fileName, profileId }: Pick<QueuedUpload, 'id' | 'profileId'>,
): { encryptedUri: string; decryptedUri: string } {
  return {
    encryptedUri: localFiles.prepareFileUri({ area: 'queue', profileId, fileName }),
    decryptedUri: localFiles.prepareFileUri({ area: 'uploads', profileId, fileName }),
  };
}

export const uploadQueueHandler: QueueHandler<DocumentDetails> = {
  kind: 'upload',
  topic: 'documents',
  // A transfer can be 20 MB of mobile data, so only the user repeats it.
  isSentAutomatically: false,

  sendItem: async ({ api, storage, localFiles }, { id, profileId, payload: details }, controls) => {
    const { encryptedUri, decryptedUri } = prepareUploadUris(localFiles, { id, profileId });

    try {
      await storage.decryptFile(encryptedUri, decryptedUri);
      const upload = { id, profileId, details, fileUri: decryptedUri };
      const document = await sendDocument(api, upload, controls);

      const params = { profileId, documentId: id };
      return [replaceResponse(routes.getDocument, { params }, document)];
    } finally {
      localFiles.deleteFile(decryptedUri);
    }
  },

  deleteFiles: ({ localFiles }, key) => {
    const { encryptedUri, decryptedUri } = prepareUploadUris(localFiles, key);
    localFiles.deleteFile(encryptedUri);
    localFiles.deleteFile(decryptedUri);
  },
};
