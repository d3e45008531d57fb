import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { QueueHandler } from '../../offline/queue-item';

/** Deletes the photo of a doctor's form whose home care request was discarded. */
export const photoRemovalQueueHandler: QueueHandler<null> = {
  kind: 'form-photo-removal',
  topic: 'documents',
  isSentAutomatically: true,

  async sendItem({ api }, { id: documentId, profileId }) {
    try {
      await api.callRoute(routes.deleteDocument, { params: { profileId, documentId } });
    } catch (error) {
      // Either the upload never arrived, or the request was stored after all and needs the photo.
      if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'document_in_use')) throw error;
    }
    return [];
  },
};
