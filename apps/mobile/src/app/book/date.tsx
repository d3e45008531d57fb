export { DateStepScreen as default } from '../../features/booking/date-step-screen';
