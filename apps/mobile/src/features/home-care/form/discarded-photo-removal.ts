import { useEffect, useRef } from 'react';
import type { WriteQueue } from '../../../offline/write-queue';
import { useWriteQueue } from '../../../offline/write-queue-provider';
import { useSelectedProfile } from '../../../session/profile-context';
import { photoRemovalQueueHandler } from '../../documents/photo-removal-queue-handler';

interface UploadAttempt {
  profileId: string;
  upload: Promise<void>;
}

async function enqueueRemoval(
  queue: WriteQueue,
  documentId: string,
  { profileId, upload }: UploadAttempt,
): Promise<void> {
  // The removal must follow the upload, and a failed upload may have been stored too.
  await Promise.allSettled([upload]);

  await queue.addItem({
    id: documentId,
    profileId,
    kind: photoRemovalQueueHandler.kind,
    payload: null,
  });
  await queue.sendItem(documentId);
}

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
  const attemptRef = useRef<UploadAttempt>(null);

  useEffect(() => {
    if (!documentId) return;

    return () => {
      const attempt = attemptRef.current;
      attemptRef.current = null;

      // The queue rejects an item after sign-out or revocation, when no request could remove it.
      if (attempt) enqueueRemoval(queue, documentId, attempt).catch(() => undefined);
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
