export { SharingScreen as default } from '../../features/sharing/sharing-screen';
