import type { PatientDocument } from '@portal/contract/documents';
import { hasErrorCode } from '@portal/contract/errors';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../offline/connection-provider';
import { UnreadableItemsNotice } from '../../offline/unreadable-items-notice';
import { useQueueItems, useSendAttempt, useWriteQueue } from '../../offline/write-queue-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { StatusBadge } from '../../ui/status-badge';
import { DocumentSummary, useDocumentDescription } from './document-summary';
import { prepareUploadUris, uploadQueueHandler, type QueuedUpload } from './upload-queue-handler';

function UploadFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const title = t('documents.upload.failed');
  const isInterrupted = error === null || hasErrorCode(error, 'network_unavailable');

  return isInterrupted ? (
    <Notice tone="warning" title={title} message={t('documents.upload.interrupted')} />
  ) : (
    <ErrorNotice tone="warning" title={title} error={error} />
  );
}

function UploadCard({ upload }: { upload: QueuedUpload }): ReactNode {
  const { t } = useTranslation();
  const { dialogs, localFiles } = useDependencies();
  const { isOnline } = useConnection();
  const queue = useWriteQueue();
  const attempt = useSendAttempt(upload.id) ?? { status: 'sending', fraction: 0 };
  const isFileMissing =
    attempt.status === 'failed' &&
    !localFiles.hasFile(prepareUploadUris(localFiles, upload).encryptedUri);
  const { payload: details } = upload;
  const description = useDocumentDescription(details);
  const sendingLabel = t('documents.upload.sending');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('documents.upload.discardQuestion'),
      message: description,
      confirmLabel: t('documents.upload.discard'),
      cancelLabel: t('documents.upload.keep'),
    });
    if (isConfirmed) await queue.discardItem(upload);
  }

  return (
    <Card>
      <DocumentSummary details={details}>
        {attempt.status === 'sending' && <StatusBadge tone="neutral" label={sendingLabel} />}
      </DocumentSummary>

      {attempt.status === 'sending' && (
        <ProgressBar fraction={attempt.fraction} label={sendingLabel} />
      )}
      {attempt.status === 'failed' && !isFileMissing && <UploadFailure error={attempt.error} />}
      {isFileMissing && (
        <Notice
          tone="danger"
          title={t('documents.upload.failed')}
          message={t('documents.upload.fileMissing')}
        />
      )}

      <Row isWrapping>
        <Button
          variant="secondary"
          label={t('documents.upload.discard')}
          onPress={() => void confirmDiscard()}
          style={{ flexGrow: 1 }}
        />
        {attempt.status === 'failed' && !isFileMissing && (
          <Button
            label={t('common.retry')}
            isDisabled={!isOnline}
            onPress={() => void queue.sendItem(upload.id)}
            style={{ flexGrow: 1 }}
          />
        )}
      </Row>
    </Card>
  );
}

/** The selected profile's unfinished uploads, apart from those in `listedDocuments`. */
export function QueuedUploads({
  listedDocuments,
}: {
  listedDocuments: PatientDocument[];
}): ReactNode {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const { id: profileId } = useSelectedProfile();
  const uploads = useQueueItems(uploadQueueHandler).filter(
    (upload) => upload.profileId === profileId,
  );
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
