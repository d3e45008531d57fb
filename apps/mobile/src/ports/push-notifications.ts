export type PushNotifications = object;
