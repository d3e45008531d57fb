export { HealthMenuScreen as default } from '../../../features/shell/health-menu-screen';
