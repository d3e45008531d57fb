import type { Configuration } from '../configuration.ts';
import type { PushSender } from '../ports/push-sender.ts';

export function createPlatformPushSender(_configuration: Configuration): Promise<PushSender> {
  return Promise.resolve({});
}
