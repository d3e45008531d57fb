import type { PatientDocument } from '@portal/contract/documents';
import Maximize from 'lucide-react-native/icons/maximize';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { Card } from '../../ui/card';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { QueryFallback } from '../../ui/query-view';
import { SPACING } from '../../ui/theme';
import { DocumentViewer, OpenExternallyButton } from './document-viewer';
import { useDocumentFile } from './use-document-file';

/** Opens the full-screen viewer on a tap. Deletes the downloaded file when it unmounts. */
export function DocumentPreview({ document }: { document: PatientDocument }): ReactNode {
  const { t } = useTranslation();
  const { localFiles } = useDependencies();
  const fileQuery = useDocumentFile(document);
  const uri = fileQuery.data;
  const hasFullScreenView = document.mimeType !== 'application/rtf';

  useEffect(() => {
    if (!uri) return;
    return () => localFiles.deleteFile(uri);
  }, [uri, localFiles]);

  if (!uri) {
    return (
      <Card style={styles.fallback}>
        <QueryFallback query={fileQuery} />
      </Card>
    );
  }

  return (
    <Column gap="sm">
      <Card
        style={styles.card}
        onPress={hasFullScreenView ? () => openScreen(`/documents/${document.id}/view`) : undefined}
      >
        <DocumentViewer document={document} uri={uri} style={styles.viewer} />
        {hasFullScreenView && (
          <Column style={styles.caption}>
            <IconLine icon={Maximize} text={t('documents.viewer.fullScreen')} isStrong />
          </Column>
        )}
      </Card>
      <OpenExternallyButton document={document} uri={uri} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // As high as the loaded preview with its button, so that the controls below do not move.
  fallback: { minHeight: 326, padding: 0, justifyContent: 'center' },
  card: { padding: 0, gap: 0 },
  // The native views would otherwise capture the screen's scroll gesture.
  viewer: { height: 220, pointerEvents: 'none' },
  caption: { alignItems: 'center', padding: SPACING.md },
});
