export { RecordExportScreen as default } from '../../../features/record-export/record-export-screen';
