import type { PatientDocument } from '@portal/contract/documents';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/state-views';
import { useDocumentText } from './use-document-text';

interface DownloadedFileProps {
  document: PatientDocument;
  uri: string;
}

/** Shows the file in a view with `style`, or explains that it cannot be shown. */
export function DocumentViewer({
  document,
  uri,
  style,
}: DownloadedFileProps & { style: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { PdfView, ImageView } = useDependencies().documentViews;
  const { title } = useDocumentText(document);
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const FileView = document.mimeType === 'application/pdf' ? PdfView : ImageView;

  if (document.mimeType === 'application/rtf') {
    return (
      <EmptyState
        icon={FileText}
        tone="neutral"
        title={t('documents.viewer.externalTitle')}
        message={t('documents.viewer.externalMessage')}
      />
    );
  }

  if (uri === unreadableUri) {
    return (
      <EmptyState
        icon={FileLock}
        tone="neutral"
        title={t('documents.viewer.unreadableTitle')}
        message={t('documents.viewer.unreadableMessage')}
      />
    );
  }

  return (
    <View style={style}>
      <FileView
        key={uri}
        uri={uri}
        accessibilityLabel={title}
        onError={() => setUnreadableUri(uri)}
      />
    </View>
  );
}

export function OpenExternallyButton({ document, uri }: DownloadedFileProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet, dialogs } = useDependencies();

  // No lock exemption: the user can stay in the other app for any length of time.
  const opening = useAsyncAction(() =>
    shareSheet
      .openFile({ uri, mimeType: document.mimeType })
      .catch(() => dialogs.showMessage(t('common.noAppAvailable'))),
  );

  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t('documents.viewer.openExternally')}
      onPress={opening.start}
    />
  );
}
