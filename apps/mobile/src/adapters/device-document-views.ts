import { Platform } from 'react-native';
import type { DocumentViews } from '../ports/document-views';
import { PdfView, UnencryptedPdfView } from './pdf-views';
import { ZoomableImage } from './zoomable-image';

export const deviceDocumentViews: DocumentViews = {
  PdfView: Platform.OS === 'android' ? UnencryptedPdfView : PdfView,
  ImageView: ZoomableImage,
};
