import { z } from 'zod';

export const notificationTypeSchema = z.enum([
  'appointment-reminder',
  'appointment-cancelled',
  'result-ready',
  'homecare-status',
  'guardian-expiry',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const notificationRoutes = {};
