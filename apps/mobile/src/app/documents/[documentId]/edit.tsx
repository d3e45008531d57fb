export { EditDocumentScreen as default } from '../../../features/documents/edit-document-screen';
