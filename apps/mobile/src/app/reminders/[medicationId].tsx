export { ReminderScreen as default } from '../../features/medication-reminders/form/reminder-screen';
