export { AppointmentScreen as default } from '../../../../../features/appointments/appointment-screen';
