import { createAppointment } from '@portal/test-support/appointments';
import { buildCodedConcept, buildObservation } from '@portal/test-support/lab-results';
import { registerDevice } from '@portal/test-support/notifications';
import { createSession } from '@portal/test-support/users';
import { waitUntil } from '@portal/test-support/wait-until';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { reminderJob } from '../../src/features/appointments/reminders/reminder-jobs.ts';
import { bulkPushJob, standardPushJob, urgentPushJob } from '../../src/notifications/push-jobs.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { FakePushSender } from '../support/fake-push-sender.ts';
import { createDedicatedServer } from '../support/test-server.ts';

/** Gives no response for `stalledTokens` until `resumption` resolves. */
class StallingPushSender extends FakePushSender {
  stalledTokens = new Set();
  stalledCount = 0;
  resumption = Promise.withResolvers();

  async sendPush(device, message) {
    if (this.stalledTokens.has(device.token)) {
      this.stalledCount += 1;
      await this.resumption.promise;
    }
    return super.sendPush(device, message);
  }
}

const pushSender = new StallingPushSender();
const server = await createDedicatedServer({ overrides: { pushSender } });
const { jobQueue } = server.dependencies;

async function createUserWithDevice() {
  const user = await createLabUser(server);
  return { ...user, device: await registerDevice(user) };
}

function publishResult(user, interpretationCode: string) {
  const interpretation = [buildCodedConcept(interpretationCode)];
  return user.publishResources(
    buildObservation({ effectiveDateTime: '2027-01-11', interpretation }),
  );
}

test('discards a push that expires in its queue', async () => {
  const user = await createUserWithDevice();
  pushSender.failingTokens.add(user.device.token);
  await publishResult(user, 'N');
  await server.runDueJobs();
  pushSender.failingTokens.clear();

  await server.clock.advanceTime({ days: 3 });
  await server.runDueJobs();

  expect(pushSender.listMessages(user.device)).toEqual([]);
  expect(server.logLines).toContainEqual(expect.stringContaining('Push discarded'));
});

describe('while normal results occupy every worker of their queue', () => {
  beforeAll(async () => {
    for (let index = 0; index < bulkPushJob.concurrency; index++) {
      const user = await createUserWithDevice();
      pushSender.stalledTokens.add(user.device.token);
      await publishResult(user, 'N');
    }
    await waitUntil(() => pushSender.stalledCount === bulkPushJob.concurrency);
  });
  afterAll(() => pushSender.resumption.resolve());

  test.each([
    { interpretationCode: 'HH', expectedCount: 1 },
    { interpretationCode: 'H', expectedCount: 0 },
  ])(
    'a result flagged $interpretationCode sends $expectedCount pushes',
    async ({ interpretationCode, expectedCount }) => {
      const user = await createUserWithDevice();

      await publishResult(user, interpretationCode);
      await Promise.all([jobQueue.runDueJobs(urgentPushJob), jobQueue.runDueJobs(standardPushJob)]);

      expect(pushSender.listMessages(user.device)).toHaveLength(expectedCount);
    },
  );

  test.each([1, 24])('a %i-hour reminder is pushed', async (leadHours) => {
    const user = await createUserWithDevice();
    await createAppointment(server, user, { startsInMinutes: 60 * leadHours });

    await jobQueue.enqueueJob(server.database, reminderJob, {});

    await expect.poll(() => pushSender.listMessages(user.device)).toHaveLength(1);
  });

  test('a sign-in code is mailed', async () => {
    const user = await createLabUser(server);

    expect(await createSession(server, user)).toHaveProperty('token');
  });
});
