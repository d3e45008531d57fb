export { CityListScreen as default } from '../../../../features/pharmacies/area-screens';
