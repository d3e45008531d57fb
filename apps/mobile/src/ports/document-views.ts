import type { ComponentType } from 'react';

export interface DocumentViewProps {
  /** A local file. */
  uri: string;
  accessibilityLabel: string;
  /** Called when the file cannot be shown, as when a PDF has a password. */
  onError: () => void;
}

/** Each view fills its parent and can be zoomed. */
export interface DocumentViews {
  PdfView: ComponentType<DocumentViewProps>;
  ImageView: ComponentType<DocumentViewProps>;
}
