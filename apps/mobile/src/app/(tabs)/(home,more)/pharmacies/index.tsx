export { NearbyPharmaciesScreen as default } from '../../../../features/pharmacies/nearby-pharmacies-screen';
