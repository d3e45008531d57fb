import { getDocumentTitle, type PatientDocument } from '@portal/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeTime } from '../../time/use-relative-time';
import { SwitchRow } from '../../ui/list-row';
import { useThumbnailUri } from './document-queries';
import { DocumentThumbnail } from './document-thumbnail';

interface DocumentSwitchRowProps {
  document: PatientDocument;
  value: boolean;
  isDisabled: boolean;
  onChange: (value: boolean) => void;
}

export function DocumentSwitchRow({ document, ...switchProps }: DocumentSwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useRelativeTime();
  const imageUri = useThumbnailUri(document);

  return (
    <SwitchRow
      {...switchProps}
      leading={
        <DocumentThumbnail key={document.id} category={document.category} imageUri={imageUri} />
      }
      title={getDocumentTitle(document, t(`documents.categories.${document.category}`))}
      subtitle={[formatRelativeDate(document.date), document.facility].filter(Boolean).join(' · ')}
    />
  );
}
