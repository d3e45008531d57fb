import { useEffect, useRef } from 'react';
import { useWriteQueue } from '../../../offline/write-queue-provider';
import { useSelectedProfile } from '../../../session/profile-context';
import { photoRemovalQueueHandler } from '../../documents/photo-removal-queue-handler';

/** Runs `uploadPhoto`. The photo is later removed, unless the request `requestId` has it by then. */
export type TrackUpload = (requestId: string, uploadPhoto: () => Promise<void>) => Promise<void>;

/**
 * Queues the removal of the photo `documentId` before its upload, and holds it until the photo is
 * replaced or the form closes. If the app is killed meanwhile, its next launch sends the removal.
 */
export function useDiscardedPhotoRemoval(documentId: string | undefined): TrackUpload {
  const queue = useWriteQueue();
  const { id: profileId } = useSelectedProfile();
  const uploadRef = useRef<Promise<void>>(null);

  useEffect(() => {
    if (!documentId) return;

    return () => {
      // The removal must follow the upload, and a failed upload may have been stored too.
      void Promise.allSettled([uploadRef.current]).then(() => {
        queue.releaseItem(documentId);
        return queue.sendItem(documentId);
      });
    };
  }, [documentId, queue]);

  return async (requestId, uploadPhoto) => {
    if (!documentId) return;

    const { kind } = photoRemovalQueueHandler;
    queue.holdItem(documentId);
    uploadRef.current = queue
      .addItem({ id: documentId, profileId, kind, payload: { requestId } })
      .then(uploadPhoto);
    await uploadRef.current;
  };
}
