export { RescheduleScreen as default } from '../../features/home-care/reschedule-screen';
