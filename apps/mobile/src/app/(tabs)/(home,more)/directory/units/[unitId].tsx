export { UnitScreen as default } from '../../../../../features/directory/unit-screen';
