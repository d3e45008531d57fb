export { HomeCareScreen as default } from '../../../../features/home-care/home-care-screen';
