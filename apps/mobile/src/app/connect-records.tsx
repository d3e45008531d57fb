export { ConnectRecordsScreen as default } from '../features/patients/connect-records-screen';
