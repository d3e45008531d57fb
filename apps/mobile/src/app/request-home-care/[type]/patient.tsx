export { PatientStepScreen as default } from '../../../features/home-care/form/patient-step-screen';
