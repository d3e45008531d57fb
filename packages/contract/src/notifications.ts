import { z } from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

/** The app creates this channel, and each FCM message names it. */
export const ANDROID_CHANNEL_ID = 'default';

export const notificationTypeSchema = z.enum([
  'appointment-reminder',
  'appointment-changed',
  'appointment-cancelled',
  'slot-available',
  'medication-changed',
  'result-ready',
  'conversation-reply',
  'follow-up-reminder',
  'homecare-status',
  'homecare-reminder',
  'guardian-expiry',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

const inboxItemSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  type: notificationTypeSchema,
  title: z.string(),
  body: z.string(),
  link: z.string().describe('The app route of the related record, with its `profileId`.'),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
  videoCallStartsAt: instantSchema
    .nullable()
    .describe("`body` has it in hospital time; the app adds the phone's."),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const unreadCountSchema = z.int().min(0);

const notificationPreferencesSchema = z.object({
  mutedTypes: z
    .array(notificationTypeSchema)
    .max(notificationTypeSchema.options.length)
    .describe('These types reach the inbox without a push.'),
  showsDetails: z.boolean().describe('True to put the full inbox text in a push.'),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

const typeListSchema = z.array(notificationTypeSchema).max(notificationTypeSchema.options.length);

const notificationPreferenceChangesSchema = z.object({
  typesToMute: typeListSchema.optional(),
  typesToUnmute: typeListSchema.optional().describe('Applied after `typesToMute`.'),
  showsDetails: notificationPreferencesSchema.shape.showsDetails.optional(),
});
export type NotificationPreferenceChanges = z.infer<typeof notificationPreferenceChangesSchema>;

const deviceTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  // An APNs token becomes a segment of the request path.
  token: createRequiredTextSchema(1024).regex(/^[\w:-]+$/, 'Expected an APNs or FCM token'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/v1/notifications',
    summary: "List the inbox items of the account's active profiles, latest first",
    access: 'session',
    recordKind: 'notifications',
    query: pageQuerySchema,
    response: createPageSchema(inboxItemSchema),
  }),
  countUnreadNotifications: defineRoute({
    method: 'GET',
    path: '/v1/notifications/unread-count',
    summary: 'Count the unread inbox items',
    access: 'session',
    response: z.object({ unreadCount: unreadCountSchema }),
  }),
  markNotificationsRead: defineRoute({
    method: 'POST',
    path: '/v1/notifications/read-receipts',
    summary: 'Mark the inbox items that have `link` as read, or all items without `link`',
    access: 'session',
    body: z.object({ link: createRequiredTextSchema(500).optional() }),
  }),
  getNotificationPreferences: defineRoute({
    method: 'GET',
    path: '/v1/account/notification-preferences',
    summary: 'Read the push preferences',
    access: 'session',
    response: notificationPreferencesSchema,
  }),
  saveNotificationPreferences: defineRoute({
    method: 'PUT',
    path: '/v1/account/notification-preferences',
    summary: 'Replace the push preferences',
    access: 'session',
    body: notificationPreferencesSchema,
  }),
  updateNotificationPreferences: defineRoute({
    method: 'PATCH',
    path: '/v1/account/notification-preferences',
    summary: 'Change some of the push preferences',
    access: 'session',
    body: notificationPreferenceChangesSchema,
    response: notificationPreferencesSchema,
  }),
  saveDeviceToken: defineRoute({
    method: 'PUT',
    path: '/v1/sessions/current/device-token',
    summary: 'Send pushes to this device until the session ends',
    access: 'session',
    body: deviceTokenSchema,
  }),
  removeDeviceToken: defineRoute({
    method: 'POST',
    path: '/v1/device-token-removals',
    summary: 'Stop pushes to a device that signed out offline; an unknown token is not an error',
    access: 'public',
    body: deviceTokenSchema.pick({ token: true }),
  }),
};
