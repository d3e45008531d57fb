import {
  documentCategorySchema,
  MAX_PAGE_COUNT,
  type DocumentDetails,
} from '@portal/contract/documents';
import { ApiError } from '@portal/contract/errors';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { returnToTab } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useConnection } from '../../offline/connection-provider';
import { useQueueItems, useWriteQueue } from '../../offline/write-queue-provider';
import { useAsyncAction } from '../../react/use-async-action';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { DocumentFields } from './document-fields';
import { useStartUpload } from './document-queries';
import { FileField } from './file-field';
import { VISIBLE_SUGGESTIONS_HEIGHT } from './drug-suggestions';
import { uploadQueueHandler } from './upload-queue-handler';
import { useDocumentForm } from './use-document-form';
import { useFileSelection } from './use-file-selection';
import { usePhoneDate } from '../../time/use-phone-date';

function UploadForm(): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const { id: profileId } = useSelectedProfile();
  const startUpload = useStartUpload();
  const selection = useFileSelection(MAX_PAGE_COUNT);
  const { file, files } = selection;

  const { category, replacedUploadId } = useLocalSearchParams();
  const queue = useWriteQueue();
  const replacedUpload = useQueueItems(uploadQueueHandler).find(
    (upload) => upload.id === replacedUploadId && upload.profileId === profileId,
  );

  const form = useDocumentForm({
    category: documentCategorySchema.safeParse(category).data,
    date: usePhoneDate(),
    ...replacedUpload?.payload,
  });
  const { isDirty, isSubmitted, errors } = form.formState;
  const { allowLeaving } = useDiscardConfirmation(isDirty || file !== null);
  const isFileMissing = isSubmitted && !file;

  const submission = useAsyncAction(async (details: DocumentDetails) => {
    if (!file) return;
    if (!isOnline) throw new ApiError('network_unavailable', 'An upload cannot start offline');

    const sourceUris = files.map(({ uri }) => uri);
    await startUpload({ id: file.documentId, profileId, details }, sourceUris);
    if (replacedUpload) await queue.discardItem(replacedUpload);

    allowLeaving();
    returnToTab('/records');
  });

  return (
    <Screen
      title={t('documents.upload.title')}
      hasPatientData
      spaceBelowInput={VISIBLE_SUGGESTIONS_HEIGHT}
      footer={
        <>
          {/* These two fields cannot take focus, so their errors may be scrolled out of view. */}
          {(isFileMissing || errors.category) && (
            <Notice tone="danger" message={t('documents.fields.incomplete')} />
          )}
          <ErrorNotice error={submission.error} />
          <Button
            label={t('documents.upload.submit')}
            isLoading={submission.isPending}
            isDisabled={selection.isPending}
            onPress={() => void form.handleSubmit(submission.start)()}
          />
        </>
      }
    >
      <FileField
        selection={selection}
        label={t('documents.file.label')}
        hint={t('documents.file.hint', { maxCount: MAX_PAGE_COUNT })}
        error={isFileMissing ? t('documents.file.required') : undefined}
      />
      <DocumentFields control={form.control} />
    </Screen>
  );
}

export function UploadScreen(): ReactNode {
  // A link can select another profile. The key keeps this one's input from being saved to that one.
  return <UploadForm key={useSelectedProfile().id} />;
}
