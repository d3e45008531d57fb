import type { PatientDocument } from '@portal/contract/documents';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckedAction } from '../../api/use-checked-action';
import { useReadReceipt } from '../../api/use-read-receipt';
import { useFormatters } from '../../i18n/use-formatters';
import { closeScreen, openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { DestructiveButton } from '../../ui/destructive-button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StatusBadge } from '../../ui/status-badge';
import { AddMedicationsButton } from './add-medications-button';
import { DocumentPreview } from './document-preview';
import { useDeleteDocument, useDocument } from './document-queries';
import { getFileExtension } from './file-extension';
import { useDocumentText } from './use-document-text';
import { useFileSizeText } from './use-file-size-text';

interface DocumentProps {
  document: PatientDocument;
  deletion: CheckedAction<void>;
}

function UploadedDocumentActions({ document, deletion }: DocumentProps): ReactNode {
  const { t } = useTranslation();
  const { description } = useDocumentText(document);

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('documents.editTitle')}
        onPress={() => openScreen(`/documents/${document.id}/edit`)}
      />
      <OutcomeNotice action={deletion} />
      <DestructiveButton
        label={t('documents.delete')}
        confirmation={{
          title: t('documents.deleteQuestion'),
          message: description,
          confirmLabel: t('common.delete'),
        }}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.start()}
      />
    </Column>
  );
}

function DocumentContent({ document, deletion }: DocumentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { category, source, date, facility, note, rxNames, mimeType, sizeBytes } = document;
  const { title } = useDocumentText(document);
  const fileDetails = [
    getFileExtension(mimeType).toUpperCase(),
    document.pageCount && t('documents.pages.count', { count: document.pageCount }),
    useFileSizeText(sizeBytes),
  ];

  return (
    <>
      <Row isWrapping gap="sm" style={{ justifyContent: 'space-between' }}>
        <AppText variant="heading">{title}</AppText>
        {source === 'facility' && <StatusBadge tone="info" label={t('documents.fromHospital')} />}
      </Row>

      <DocumentPreview document={document} />

      <Card>
        <DetailRow
          label={t('documents.fields.category')}
          value={t(`documents.categories.${category}`)}
        />
        <DetailRow label={t('documents.fields.date')} value={formatDate(date)} />
        {facility ? <DetailRow label={t('documents.fields.facility')} value={facility} /> : null}
        {rxNames.length > 0 && (
          <>
            <DetailRow label={t('documents.medicines.label')} value={rxNames.join('\n')} />
            <AddMedicationsButton document={document} />
          </>
        )}
        {note && note !== title ? (
          <DetailRow label={t('documents.fields.note')} value={note} />
        ) : null}
        <DetailRow
          label={t('documents.file.label')}
          value={fileDetails.filter(Boolean).join(', ')}
        />
      </Card>

      {source === 'user' ? (
        <UploadedDocumentActions document={document} deletion={deletion} />
      ) : (
        <Notice tone="neutral" message={t('errors.document_read_only')} />
      )}
    </>
  );
}

export function DocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const documentQuery = useDocument(documentId);
  // The live event of the deletion can unmount the content before the response arrives.
  const deletion = useDeleteDocument(documentId, closeScreen);
  useReadReceipt('document', documentQuery.data);

  return (
    <Screen title={t('documents.detailTitle')} hasPatientData onRefresh={documentQuery.refetch}>
      <QueryView query={documentQuery}>
        {(document) => <DocumentContent document={document} deletion={deletion} />}
      </QueryView>
    </Screen>
  );
}
