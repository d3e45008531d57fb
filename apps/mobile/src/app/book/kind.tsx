export { KindStepScreen as default } from '../../features/booking/kind-step-screen';
