export { HospitalScreen as default } from '../../../../../features/directory/hospital-screen';
