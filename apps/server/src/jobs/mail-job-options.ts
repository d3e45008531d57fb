import type { JobDefinition } from './job-queue.ts';

/**
 * For every job that calls `MailSender`. A relay may take 10 minutes for each SMTP reply, and a job
 * that expired meanwhile would send its message twice. The heartbeat detects a killed process.
 */
export const MAIL_JOB_OPTIONS: Pick<JobDefinition, 'concurrency' | 'queueOptions'> = {
  concurrency: 4,
  queueOptions: { expireInSeconds: 2 * 60 * 60, heartbeatSeconds: 120 },
};
