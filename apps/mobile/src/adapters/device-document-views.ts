import type { DocumentViews } from '../ports/document-views';

export const deviceDocumentViews: DocumentViews = {};
