export { ServicesScreen as default } from '../../../../features/home-care/services-screen';
