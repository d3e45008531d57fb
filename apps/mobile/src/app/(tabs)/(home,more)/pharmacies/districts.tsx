export { DistrictListScreen as default } from '../../../../features/pharmacies/area-screens';
