import type { PushNotifications } from '../../src/ports/push-notifications';

export const previewPushNotifications: PushNotifications = {};
