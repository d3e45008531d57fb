import type { PushSender } from '../../src/ports/push-sender.ts';

export const loggingPushSender: PushSender = {};
