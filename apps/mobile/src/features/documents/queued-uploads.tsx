import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableItemsNotice } from '../../offline/unreadable-items-notice';
import { useQueueItems, useWriteQueue } from '../../offline/write-queue-provider';
import { useSelectedProfile } from '../../session/profile-context';
import { useDocuments } from './document-queries';
import { UploadCard } from './upload-card';
import { uploadQueueHandler } from './upload-queue-handler';

/** The selected profile's unfinished uploads, apart from those that the server lists. */
export function QueuedUploads(): ReactNode {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const { id: profileId } = useSelectedProfile();
  const uploads = useQueueItems(uploadQueueHandler).filter(
    (upload) => upload.profileId === profileId,
  );
  const { data: listedDocuments = [] } = useDocuments(undefined);
  const listedIds = new Set(listedDocuments.map((document) => document.id));

  // The server lists this upload, so it is stored even if its response is lost.
  const storedUpload = uploads.find(({ id }) => listedIds.has(id));
  useEffect(() => {
    if (storedUpload) void queue.discardItem(storedUpload);
  }, [queue, storedUpload]);

  return (
    <>
      <UnreadableItemsNotice
        kind={uploadQueueHandler.kind}
        formatMessage={(count) => t('documents.upload.unreadable', { count })}
      />
      {uploads
        .filter((upload) => !listedIds.has(upload.id))
        .map((upload) => (
          <UploadCard key={upload.id} upload={upload} />
        ))}
    </>
  );
}
