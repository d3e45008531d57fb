import { ApiError, hasErrorCode, type ErrorCode } from '@portal/contract/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useConnection } from '../../offline/connection-provider';
import { useSendAttempt, useWriteQueue } from '../../offline/write-queue-provider';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ErrorNotice, Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress';
import { StatusBadge } from '../../ui/status-badge';
import { SPACING } from '../../ui/theme';
import { DocumentThumbnail } from './document-thumbnail';
import { hasUploadFiles, type QueuedUpload } from './upload-queue-handler';
import { useDocumentText } from './use-document-text';

/** The server would refuse the same file again. */
const FILE_ERROR_CODES: ErrorCode[] = ['unsupported_file_type', 'empty_file', 'file_too_large'];

interface UploadProps {
  upload: QueuedUpload;
}

function DiscardButton({ upload }: UploadProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();
  const queue = useWriteQueue();
  const { description } = useDocumentText(upload.payload);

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
    <Button
      variant="secondary"
      label={t('documents.upload.discard')}
      onPress={() => void confirmDiscard()}
      style={styles.button}
    />
  );
}

function FailureNotice({ error, hasFiles }: { error: unknown; hasFiles: boolean }): ReactNode {
  const { t } = useTranslation();
  const title = t('documents.upload.failed');

  if (!hasFiles)
    return <Notice tone="danger" title={title} message={t('documents.upload.fileMissing')} />;
  if (!error || hasErrorCode(error, 'network_unavailable'))
    return <Notice tone="warning" title={title} message={t('documents.upload.interrupted')} />;

  return <ErrorNotice tone="warning" title={title} error={error} />;
}

function UploadFailure({
  upload,
  attemptError,
}: UploadProps & { attemptError: unknown }): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const { isOnline } = useConnection();
  const queue = useWriteQueue();
  const { id, errorCode } = upload;

  const error = attemptError ?? (errorCode && new ApiError(errorCode, `id=${id} was rejected`));
  const hasFiles = hasUploadFiles(localFiles, upload);
  const canRetry = hasFiles && !FILE_ERROR_CODES.some((code) => hasErrorCode(error, code));

  return (
    <>
      <FailureNotice error={error} hasFiles={hasFiles} />
      <Row isWrapping gap="sm">
        <DiscardButton upload={upload} />
        {canRetry ? (
          <Button
            label={t('common.retry')}
            isDisabled={!isOnline}
            onPress={() => void queue.sendItem(id)}
            style={styles.button}
          />
        ) : (
          <Button
            label={t('documents.upload.chooseAnotherFile')}
            onPress={() =>
              openScreen({ pathname: '/documents/upload', params: { replacedUploadId: id } })
            }
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

export function UploadCard({ upload }: UploadProps): ReactNode {
  const { t } = useTranslation();
  const attempt = useSendAttempt(upload.id) ?? { status: 'sending', fraction: 0 };
  const { category, facility } = upload.payload;
  const { title, subtitle } = useDocumentText(upload.payload);
  const sendingLabel = t('documents.upload.sending');

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<DocumentThumbnail category={category} />}
      >
        <AppText variant="caption" color="textSecondary">
          {facility}
        </AppText>
      </ListRow>
      <Column gap="md" style={styles.status}>
        {attempt.status === 'failed' ? (
          <UploadFailure upload={upload} attemptError={attempt.error} />
        ) : (
          <>
            <StatusBadge tone="neutral" label={sendingLabel} />
            <ProgressBar fraction={attempt.fraction} label={sendingLabel} />
            <DiscardButton upload={upload} />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  status: { padding: SPACING.md, paddingTop: 0 },
  button: { flexGrow: 1, flexShrink: 1 },
});
