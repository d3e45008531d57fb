import type { PatientDocument } from '@portal/contract/documents';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryFallback } from '../../ui/query-view';
import { ScreenFrame } from '../../ui/screen-frame';
import { useDocument } from './document-queries';
import { DocumentViewer, OpenExternallyButton } from './document-viewer';
import { useDocumentFile } from './use-document-file';
import { useDocumentText } from './use-document-text';

function FullScreenFile({ document }: { document: PatientDocument }): ReactNode {
  const { title } = useDocumentText(document);
  const fileQuery = useDocumentFile(document);
  const uri = fileQuery.data;

  return (
    <ScreenFrame
      title={title}
      hasPatientData
      footer={uri && <OpenExternallyButton document={document} uri={uri} />}
    >
      {uri ? (
        <DocumentViewer document={document} uri={uri} style={{ flex: 1 }} />
      ) : (
        <QueryFallback query={fileQuery} />
      )}
    </ScreenFrame>
  );
}

export function DocumentViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const documentQuery = useDocument(documentId);
  const document = getVisibleData(documentQuery);

  if (document) return <FullScreenFile document={document} />;

  return (
    <ScreenFrame title={t('documents.detailTitle')} hasPatientData>
      <QueryFallback query={documentQuery} />
    </ScreenFrame>
  );
}
