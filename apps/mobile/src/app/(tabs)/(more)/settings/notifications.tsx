export { NotificationPreferencesScreen as default } from '../../../../features/notifications/notification-preferences-screen';
