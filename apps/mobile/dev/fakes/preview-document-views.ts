import type { DocumentViews } from '../../src/ports/document-views';

export const previewDocumentViews: DocumentViews = {};
