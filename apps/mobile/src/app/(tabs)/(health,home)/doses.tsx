export { DoseHistoryScreen as default } from '../../../features/medication-reminders/dose-history-screen';
