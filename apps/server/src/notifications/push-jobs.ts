import type { JobDefinition } from '../jobs/job-queue.ts';
import type { NotificationContent } from './notification-types.ts';

export interface PushDelivery {
  notificationId: string;
  sessionId: string;
  /** Omitted on the first attempt. */
  retryCount?: number;
}

/** One job per device, so that a retry does not repeat the push on the other devices. */
export type PushJob = JobDefinition<PushDelivery>;

// Each queue has its own workers, so a backlog in one delays no push of another.
export const urgentPushJob: PushJob = { name: 'send-urgent-push', concurrency: 4 };
export const standardPushJob: PushJob = { name: 'send-push', concurrency: 4 };
export const bulkPushJob: PushJob = { name: 'send-bulk-push', concurrency: 4 };

/** The bulk queue takes the new results and moved appointments of an import, which can wait. */
export function selectPushJob(
  notification: NotificationContent,
  isCriticalResult: boolean,
): PushJob {
  switch (notification.type) {
    case 'appointment-reminder':
      return notification.parameters.leadHours === 1 ? urgentPushJob : standardPushJob;
    case 'result-ready':
      return isCriticalResult ? urgentPushJob : bulkPushJob;
    case 'slot-available':
    case 'homecare-status':
      return urgentPushJob;
    case 'appointment-changed':
      return bulkPushJob;
    default:
      return standardPushJob;
  }
}
