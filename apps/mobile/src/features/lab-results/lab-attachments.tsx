import type { PatientDocument } from '@portal/contract/documents';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { getFileExtension } from '../documents/file-extension';
import { useFileSizeText } from '../documents/use-file-size-text';

function AttachmentRow({ document }: { document: PatientDocument }): ReactNode {
  const sizeText = useFileSizeText(document.sizeBytes);

  return (
    <ListRow
      icon={FileText}
      title={document.note}
      subtitle={`${getFileExtension(document.mimeType).toUpperCase()}, ${sizeText}`}
      onPress={() => openScreen(`/records/${document.id}`)}
    />
  );
}

export function LabAttachments({ attachments }: { attachments: PatientDocument[] }): ReactNode {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;

  return (
    <Section title={t('labResults.attachments')}>
      <ListGroup>
        {attachments.map((document) => (
          <AttachmentRow key={document.id} document={document} />
        ))}
      </ListGroup>
    </Section>
  );
}
