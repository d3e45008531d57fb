export { ConsentScreen as default } from '../../features/family/consent-screen';
