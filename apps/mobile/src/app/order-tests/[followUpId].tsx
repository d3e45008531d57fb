export { FollowUpOfferScreen as default } from '../../features/home-care/offers/offer-screens';
