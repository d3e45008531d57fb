export { DoctorScreen as default } from '../../../../../features/directory/doctor-screen';
