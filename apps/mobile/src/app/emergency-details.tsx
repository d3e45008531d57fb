export { EmergencyDetailsScreen as default } from '../features/emergency-card/emergency-details-screen';
