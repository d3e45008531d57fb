export { HospitalStepScreen as default } from '../../features/booking/hospital-step-screen';
