export { ChangeEmailScreen as default } from '../features/contact-changes/change-email-screen';
