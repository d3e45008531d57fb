import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { ignoreNotFound } from '../../api/use-checked-deletion';
import type { QueueHandler } from '../../offline/queue-item';

/** Deletes the photo of a doctor's form, unless its home care request was stored after all. */
export const photoRemovalQueueHandler: QueueHandler<{ requestId: string }> = {
  kind: 'form-photo-removal',
  topic: 'documents',
  isSentAutomatically: true,

  async sendItem({ api }, { id: documentId, profileId, payload: { requestId } }) {
    const request = await api
      .callRoute(routes.getHomeCareRequest, { params: { profileId, requestId } })
      .catch(ignoreNotFound);
    if (request?.formDocumentId === documentId) return [];

    try {
      await api.callRoute(routes.deleteDocument, { params: { profileId, documentId } });
    } catch (error) {
      // Either the upload never arrived, or the request was stored since the check.
      if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'document_in_use')) throw error;
    }
    return [];
  },
};
