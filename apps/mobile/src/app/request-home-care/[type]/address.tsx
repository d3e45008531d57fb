export { AddressStepScreen as default } from '../../../features/home-care/form/address-step-screen';
