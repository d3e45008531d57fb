export { EmergencyCardScreen as default } from '../../../features/emergency-card/emergency-card-screen';
