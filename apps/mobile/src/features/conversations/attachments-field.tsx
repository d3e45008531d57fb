import { MAX_ATTACHMENT_COUNT } from '@portal/contract/conversations';
import type { PatientDocument } from '@portal/contract/documents';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRowLimit } from '../../api/use-row-limit';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/forms/field-frame';
import { ListGroup } from '../../ui/list-row';
import { QueryFallback } from '../../ui/query-view';
import { useDocuments } from '../documents/document-queries';
import { DocumentSwitchRow } from '../documents/document-switch-row';
import type { MessageFormControl } from './use-message-form';

const ROW_COUNTS = { initialCount: 5, addedCount: 5 };

function hasDocument(documents: PatientDocument[], document: PatientDocument): boolean {
  return documents.some(({ id }) => id === document.id);
}

function DocumentSwitches({ control }: { control: MessageFormControl }): ReactNode {
  const { t } = useTranslation();
  const documentsQuery = useDocuments(undefined);
  const { field } = useController({ control, name: 'documents' });
  const { rowCount, hasMoreRows, showMoreRows } = useRowLimit(documentsQuery, ROW_COUNTS);
  if (!documentsQuery.data) return <QueryFallback query={documentsQuery} />;

  // An attached document that has been deleted since keeps its switch, so that it can be removed.
  const latestDocuments = documentsQuery.data.slice(0, rowCount);
  const documents = [
    ...field.value.filter((document) => !hasDocument(latestDocuments, document)),
    ...latestDocuments,
  ];
  if (documents.length === 0) return <AppText>{t('conversations.noDocuments')}</AppText>;

  function setAttached(document: PatientDocument, isAttached: boolean): void {
    const otherDocuments = field.value.filter(({ id }) => id !== document.id);
    field.onChange(isAttached ? [...otherDocuments, document] : otherDocuments);
  }

  return (
    <ListGroup>
      {documents.map((document) => {
        const isAttached = hasDocument(field.value, document);

        return (
          <DocumentSwitchRow
            key={document.id}
            document={document}
            value={isAttached}
            isDisabled={!isAttached && field.value.length >= MAX_ATTACHMENT_COUNT}
            onChange={(value) => setAttached(document, value)}
          />
        );
      })}
      {hasMoreRows && (
        <Button
          isCompact
          variant="text"
          label={t('conversations.moreDocuments')}
          isLoading={documentsQuery.isFetchingNextPage}
          onPress={showMoreRows}
        />
      )}
    </ListGroup>
  );
}

export function AttachmentsField({ control }: { control: MessageFormControl }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t('conversations.attach')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <FieldFrame
      label={t('conversations.attachments')}
      hint={t('conversations.attachmentsHint', { maxCount: MAX_ATTACHMENT_COUNT })}
    >
      <DocumentSwitches control={control} />
    </FieldFrame>
  );
}
