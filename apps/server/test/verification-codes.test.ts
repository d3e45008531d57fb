import { MINUTE_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { confirmConsent, createPendingRelative } from '@portal/test-support/family';
import { publishPatient } from '@portal/test-support/patients';
import {
  createEmailAddress,
  createIncorrectCode,
  createSignedInUser,
  receiveCode,
} from '@portal/test-support/users';
import { waitUntil } from '@portal/test-support/wait-until';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from './support/test-server.ts';

const server = await getTestServer();

async function createSignInFlow({ phone, email }) {
  const { callRoute } = server.publicApi;

  return {
    email,
    requestCode: () => callRoute(routes.requestSignInCode, { body: { phone } }),
    submitCode: (verificationCode, { challengeId }) =>
      callRoute(routes.createSession, { body: { challengeId, verificationCode } }),
  };
}

async function createRecordsFlow(user) {
  const { email } = await publishPatient(server, { ...user, email: createEmailAddress() });
  const params = { profileId: user.profileId };

  return {
    email,
    requestCode: () => user.api.callRoute(routes.requestRecordsCode, { params }),
    submitCode: (verificationCode) =>
      user.api.callRoute(routes.confirmRecordsCode, { params, body: { verificationCode } }),
  };
}

async function createConsentFlow(user) {
  const relative = await createPendingRelative(server, user);
  const params = { profileId: relative.profileId };

  return {
    email: relative.email,
    requestCode: () => user.api.callRoute(routes.requestConsent, { params, body: {} }),
    submitCode: (verificationCode) => confirmConsent(relative, verificationCode),
  };
}

async function listCodeHashes() {
  const rows = await server.database.selectFrom('verificationCodes').select('codeHash').execute();
  return rows.map(({ codeHash }) => codeHash);
}

describe.each([
  { purpose: 'sign-in', createFlow: createSignInFlow },
  { purpose: 'records', createFlow: createRecordsFlow },
  { purpose: 'consent', createFlow: createConsentFlow },
])('a $purpose code', ({ createFlow }) => {
  let user;
  let flow;
  beforeEach(async () => {
    await server.database.deleteFrom('verificationCodes').execute();
    user = await createSignedInUser(server);
    flow = await createFlow(user);
  });

  function receiveNextCode() {
    return receiveCode(server, flow.email, flow.requestCode);
  }

  function getOutcome({ verificationCode, result }) {
    return flow.submitCode(verificationCode, result).then(
      () => 'success',
      (error) => error.code,
    );
  }

  /** Two attempts an hour are within the limits of every purpose. */
  async function failAttempts(attemptCount: number) {
    let delivery;
    for (let index = 0; index < attemptCount; index += 1) {
      if (index % 2 === 0) {
        await server.clock.advanceTime({ hours: 1 });
        delivery = await receiveNextCode();
      }
      await getOutcome({
        ...delivery,
        verificationCode: createIncorrectCode(delivery.verificationCode),
      });
    }
  }

  test('stays valid when its email is sent again after a lost reply of the relay', async () => {
    server.mailSender.interceptNextReply(() => Promise.reject(new Error('ETIMEDOUT')));
    const firstDelivery = await receiveNextCode();

    await receiveCode(server, flow.email, () => server.clock.advanceTime({ minutes: 1 }));

    expect(await getOutcome(firstDelivery)).toBe('success');
  });

  test('stays valid when the user requests a code again', async () => {
    const firstDelivery = await receiveNextCode();

    await receiveNextCode();

    expect(await getOutcome(firstDelivery)).toBe('success');
  });

  test('stays expired when the user requests a code again', async () => {
    const firstDelivery = await receiveNextCode();
    await server.clock.advanceTime({ minutes: 10 });

    await receiveNextCode();

    expect(await getOutcome(firstDelivery)).toBe('invalid_code');
  });

  test('is valid for 10 minutes after a slow relay accepts its email', async () => {
    server.mailSender.interceptNextReply(() => server.clock.advanceTime({ seconds: 90 }));
    const delivery = await receiveNextCode();

    await server.clock.advanceTime({ minutes: 9 });

    expect(await getOutcome(delivery)).toBe('success');
  });

  test.each([
    { failureCount: 19, expectedLength: 6 },
    { failureCount: 20, expectedLength: 10 },
  ])(
    'has $expectedLength digits after $failureCount failures',
    async ({ failureCount, expectedLength }) => {
      await failAttempts(failureCount);

      const delivery = await receiveNextCode();

      expect(delivery.result).toMatchObject({ codeLength: expectedLength });
      expect(delivery.verificationCode).toHaveLength(expectedLength);
      expect(await getOutcome(delivery)).toBe('success');
    },
  );

  test('is erased with its account', async () => {
    await receiveNextCode();
    expect(await listCodeHashes()).toHaveLength(1);

    await user.api.callRoute(routes.deleteAccount, {});
    await server.runDueJobs();

    expect(await listCodeHashes()).toEqual([]);
  });
});

test('no email is sent again while the relay takes 3 minutes to accept it', async () => {
  const user = await createSignedInUser(server);
  const flows = [
    await createSignInFlow(user),
    await createRecordsFlow(user),
    await createConsentFlow(user),
  ];
  const { messages } = server.mailSender;
  const relayReply = Promise.withResolvers();
  messages.length = 0;
  for (const flow of flows) {
    server.mailSender.interceptNextReply(() => relayReply.promise);
    await flow.requestCode();
    await waitUntil(() => messages.some(({ to }) => to === flow.email));
  }

  await server.clock.jobClock.tick(3 * MINUTE_MS);
  relayReply.resolve(undefined);
  await server.runDueJobs();

  expect(messages).toHaveLength(flows.length);
});
