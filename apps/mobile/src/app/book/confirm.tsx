export { ConfirmStepScreen as default } from '../../features/booking/confirm-step-screen';
