export { DocumentListScreen as default } from '../../../../features/documents/document-list-screen';
