export { AppointmentListScreen as default } from '../../../../features/appointments/appointment-list-screen';
