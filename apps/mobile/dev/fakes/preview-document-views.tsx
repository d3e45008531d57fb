import { useMemo, type ReactNode } from 'react';
import type { DocumentViewProps, DocumentViews } from '../../src/ports/document-views';
import { readPreviewFile } from './preview-local-files';

function useObjectUrl(uri: string): string {
  return useMemo(() => URL.createObjectURL(readPreviewFile(uri)), [uri]);
}

function PdfView({ uri, accessibilityLabel }: DocumentViewProps): ReactNode {
  const url = `${useObjectUrl(uri)}#toolbar=0&view=FitH`;
  return <iframe title={accessibilityLabel} src={url} style={{ flex: 1, border: 0 }} />;
}

function ImageView({ uri, accessibilityLabel, onError }: DocumentViewProps): ReactNode {
  return (
    <img
      alt={accessibilityLabel}
      src={useObjectUrl(uri)}
      onError={onError}
      style={{ flex: 1, minHeight: 0, objectFit: 'contain' }}
    />
  );
}

export const previewDocumentViews: DocumentViews = { PdfView, ImageView };
