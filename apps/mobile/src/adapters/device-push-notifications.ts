import type { PushNotifications } from '../ports/push-notifications';

export const devicePushNotifications: PushNotifications = {};
