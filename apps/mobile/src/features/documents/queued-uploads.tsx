import type { PatientDocument } from '@portal/contract/documents';
import { hasErrorCode } from '@portal/contract/errors';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';
import { useConnection } from '../../offline/connection-provider';
import { UnreadableItemsNotice } from '../../offline/unreadable-items-notice';
import { useDependencies } from '../../ports/portal-dependencies';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { StatusBadge } from '../../ui/status-badge';
import { DocumentSummary, useDocumentDescription } from './document-summary';
import type { QueuedUpload } from './upload-queue';
import { useQueuedUploads, useUploadQueue } from './upload-queue-provider';

function UploadFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText(error);
  const isInterrupted = error === null || hasErrorCode(error, 'network_unavailable');

  return (
    <Notice
      tone="warning"
      title={t('documents.upload.failed')}
      message={isInterrupted ? t('documents.upload.interrupted') : errorText}
    />
  );
}

function UploadCard({ upload }: { upload: QueuedUpload }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const { isOnline } = useConnection();
  const queue = useUploadQueue();
  const { state, details } = upload;
  const description = useDocumentDescription(details);
  const sendingLabel = t('documents.upload.sending');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: t('documents.upload.discardQuestion'),
      message: description,
      confirmLabel: t('documents.upload.discard'),
      cancelLabel: t('documents.upload.keep'),
    });
    if (isConfirmed) await queue.removeUpload(upload);
  }

  return (
    <Card>
      <DocumentSummary details={details}>
        {state.status === 'sending' && <StatusBadge tone="neutral" label={sendingLabel} />}
      </DocumentSummary>

      {state.status === 'sending' && <ProgressBar fraction={state.fraction} label={sendingLabel} />}
      {state.status === 'failed' && <UploadFailure error={state.error} />}
      {state.status === 'fileMissing' && (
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
        {state.status === 'failed' && (
          <Button
            label={t('common.retry')}
            isDisabled={!isOnline}
            onPress={() => void queue.sendUpload(upload)}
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
  const queue = useUploadQueue();
  const { id: profileId } = useSelectedProfile();
  const uploads = useQueuedUploads().filter((upload) => upload.profileId === profileId);
  const listedIds = new Set(listedDocuments.map((document) => document.id));

  // The server lists this upload, so only its response was lost.
  const storedUpload = uploads.find(
    ({ id, state }) => state.status !== 'sending' && listedIds.has(id),
  );
  useEffect(() => {
    if (storedUpload) void queue.removeUpload(storedUpload);
  }, [queue, storedUpload]);

  return (
    <>
      <UnreadableItemsNotice
        store={queue.storage.unreadableItems}
        formatMessage={(count) => t('documents.upload.unreadable', { count })}
        removeItem={(upload) => queue.removeUpload(upload)}
      />
      {uploads
        .filter((upload) => !listedIds.has(upload.id))
        .map((upload) => (
          <UploadCard key={upload.id} upload={upload} />
        ))}
    </>
  );
}
