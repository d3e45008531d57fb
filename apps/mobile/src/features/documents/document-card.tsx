import type { PatientDocument } from '@portal/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Card } from '../../ui/card';
import { StatusBadge } from '../../ui/status-badge';
import { DocumentSummary } from './document-summary';

export function DocumentCard({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card onPress={() => openScreen(`/records/${document.id}`)}>
      <DocumentSummary details={document}>
        {document.source === 'facility' && (
          <StatusBadge tone="info" label={t('documents.fromHospital')} />
        )}
      </DocumentSummary>
    </Card>
  );
}
