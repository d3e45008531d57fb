export { DoctorStepScreen as default } from '../../features/booking/doctor-step-screen';
