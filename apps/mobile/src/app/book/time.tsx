export { TimeStepScreen as default } from '../../features/booking/time-step-screen';
