export { DocumentViewerScreen as default } from '../../../features/documents/document-viewer-screen';
