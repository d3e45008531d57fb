import type { PushSender } from '../../src/ports/push-sender.ts';

export const loggingPushSender: PushSender = {
  sendPush: ({ platform }, { title, body, link }) => {
    console.log(`\nPush to ${platform}: ${title}\n${body.replace(/^/gm, '  ')}\n  ${link}\n`);
    return Promise.resolve('sent');
  },
};
