export { SignedInPhonesScreen as default } from '../../../../features/signed-in-phones/signed-in-phones-screen';
