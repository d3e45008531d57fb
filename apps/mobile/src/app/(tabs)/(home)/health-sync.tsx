export { HealthSyncScreen as default } from '../../../features/health-sync/health-sync-screen';
