import type { ReactNode } from 'react';
import { View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { DocumentViewProps, DocumentViews } from '../ports/document-views';
import { useColors } from '../ui/theme';
import { ZoomableImage } from './zoomable-image';

function PdfView({ uri, accessibilityLabel, onError }: DocumentViewProps): ReactNode {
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

export const deviceDocumentViews: DocumentViews = { PdfView, ImageView: ZoomableImage };
