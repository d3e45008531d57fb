export { HealthSummaryScreen as default } from '../../../features/health-summary/health-summary-screen';
