export { ChangePhoneScreen as default } from '../features/contact-changes/change-phone-screen';
