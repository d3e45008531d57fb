export { RequestScreen as default } from '../../../../features/home-care/request-screen';
