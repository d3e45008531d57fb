import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { useEffect, useRef } from 'react';
import type { QueueHandler } from '../../../offline/queue-item';
import { useWriteQueue } from '../../../offline/write-queue-provider';
import { useSelectedProfile } from '../../../session/profile-context';

export const photoRemovalQueueHandler: QueueHandler<null> = {
  kind: 'form-photo-removal',
  topic: 'documents',
  isSentAutomatically: true,

  async sendItem({ api }, { id: documentId, profileId }) {
    try {
      await api.callRoute(routes.deleteDocument, { params: { profileId, documentId } });
    } catch (error) {
      // Either the upload never arrived, or its request was stored after all and needs the photo.
      if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'document_in_use')) throw error;
    }
    return [];
  },
};

export interface PhotoRemoval {
  /** Returns `upload`. From this call on, the photo is removed unless `keepPhoto` follows. */
  trackUpload: (upload: Promise<void>) => Promise<void>;
  keepPhoto: () => void;
}

/**
 * Removes the uploaded photo `documentId` from the records when it is replaced or the form closes.
 * The removal is queued, because a form is often discarded after the connection has failed.
 */
export function useDiscardedPhotoRemoval(documentId: string | undefined): PhotoRemoval {
  const queue = useWriteQueue();
  const selectedProfile = useSelectedProfile();
  const attemptRef = useRef<{ profileId: string; upload: Promise<void> }>(null);

  useEffect(() => {
    if (!documentId) return;

    return () => {
      if (!attemptRef.current) return;
      const { profileId, upload } = attemptRef.current;
      attemptRef.current = null;

      // A failed upload may have been stored. addItem rejects once the profile is not accessible.
      const item = {
        id: documentId,
        profileId,
        kind: photoRemovalQueueHandler.kind,
        payload: null,
      };
      upload
        .finally(() => queue.addItem(item).then(() => queue.sendItem(documentId)))
        .catch(() => undefined);
    };
  }, [documentId, queue]);

  return {
    trackUpload: (upload) => {
      attemptRef.current = { profileId: selectedProfile.id, upload };
      return upload;
    },
    keepPhoto: () => {
      attemptRef.current = null;
    },
  };
}
