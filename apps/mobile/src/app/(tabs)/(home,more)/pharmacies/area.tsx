export { AreaPharmaciesScreen as default } from '../../../../features/pharmacies/area-screens';
