import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { DocumentViewProps } from '../ports/document-views';
import { useColors } from '../ui/theme';
import { isEncryptedPdf } from './pdf-encryption';

export function PdfView({ uri, accessibilityLabel, onError }: DocumentViewProps): ReactNode {
  const colors = useColors();

  return (
    <View aria-label={accessibilityLabel} style={{ flex: 1 }}>
      <PdfRendererView
        source={uri}
        onError={onError}
        style={{ backgroundColor: colors.surfaceMuted }}
      />
    </View>
  );
}

/**
 * Calls `onError` for an encrypted file instead of rendering it. Android's `PdfRenderer` throws a
 * `SecurityException` for a password, which react-native-pdf-renderer lets crash the app.
 */
export function UnencryptedPdfView(props: DocumentViewProps): ReactNode {
  const { uri, onError } = props;
  const [unencryptedUri, setUnencryptedUri] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    new File(uri)
      .bytes()
      .then((content) => (isEncryptedPdf(content) ? reportError() : setUnencryptedUri(uri)))
      .catch(() => reportError());
  }, [uri]);

  return uri === unencryptedUri ? <PdfView {...props} /> : null;
}
