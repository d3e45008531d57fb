export { UploadScreen as default } from '../../features/documents/upload-screen';
