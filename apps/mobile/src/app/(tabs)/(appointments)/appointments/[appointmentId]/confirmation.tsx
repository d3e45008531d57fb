export { ConfirmationScreen as default } from '../../../../../features/booking/confirmation-screen';
