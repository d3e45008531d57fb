import {
  createContact,
  createEmailAddress,
  createSession,
  createSignedInUser,
  receiveCode,
  requestSignInCode,
} from '@portal/test-support/users';
import { describe, expect, test } from 'vitest';
import { credentialCleanupJob } from '../../../src/features/sign-in/sign-in-jobs.ts';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createSignInRequests } from './sign-in-requests.ts';

const server = await getTestServer();
const { sendCodeRequest, submitCode } = createSignInRequests(server);

function repeatRequest(requestCount: number, sendRequest) {
  return countOutcomes(Array.from({ length: requestCount }, sendRequest));
}

function submitGuesses({ challengeId }, guessCount: number) {
  return repeatRequest(guessCount, () =>
    submitCode({ challengeId, verificationCode: '0000000000' }),
  );
}

/** Uses none of the send quotas of the number's owner. `failureCount` is a multiple of 5. */
async function failAttempts(phone: string, failureCount: number) {
  await repeatRequest(failureCount / 5, async () =>
    submitGuesses(await sendCodeRequest({ phone, email: createEmailAddress() }), 5),
  );
}

async function signIn({ email }, body) {
  const { result, verificationCode } = await receiveCode(server, email, () =>
    sendCodeRequest(body),
  );
  return submitCode({ challengeId: result.challengeId, verificationCode });
}

describe('the owner signs in', () => {
  test.each(['accountEmail', 'email'])(
    'with %s after a stranger has requested 5 codes',
    async (field) => {
      const user = await createSignedInUser(server);
      await repeatRequest(5, () => sendCodeRequest({ phone: user.phone }));

      const session = await signIn(user, { phone: user.phone, [field]: user.email });

      expect(session.userId).toBe(user.userId);
    },
  );

  test.each(['phone', 'email'])(
    "after 5 registrations by a stranger with the owner's %s",
    async (field) => {
      const user = await createSignedInUser(server);
      await repeatRequest(5, () => sendCodeRequest({ ...createContact(), [field]: user[field] }));

      const session = await signIn(user, { phone: user.phone });

      expect(session.userId).toBe(user.userId);
    },
  );
});

test.each([
  { number: "another address's number", createOwner: () => createSignedInUser(server) },
  { number: 'an unknown number', createOwner: createContact },
])('accountEmail with $number sends no email', async ({ createOwner }) => {
  const { phone } = await createOwner();
  await server.runDueJobs();
  const previousMailCount = server.mailSender.messages.length;

  await sendCodeRequest({ phone, accountEmail: createEmailAddress() });
  await server.runDueJobs();

  expect(server.mailSender.messages).toHaveLength(previousMailCount);
});

test('an unknown number has codeLength=10 after 20 failures', async () => {
  const { phone } = createContact();

  await failAttempts(phone, 20);

  expect(await sendCodeRequest({ phone })).toMatchObject({ codeLength: 10 });
});

test('a sign-in restores codeLength=6', async () => {
  const user = await createSignedInUser(server);
  await failAttempts(user.phone, 20);

  await createSession(server, user);

  expect(await sendCodeRequest({ phone: user.phone })).toMatchObject({ codeLength: 6 });
});

test.each([
  { failureCount: 25, expectedOutcome: 'success' },
  { failureCount: 30, expectedOutcome: 'invalid_code' },
])(
  'a 6-digit code that was requested before $failureCount failures gives $expectedOutcome',
  async ({ failureCount, expectedOutcome }) => {
    const user = await createSignedInUser(server);
    const body = await requestSignInCode(server, user);

    await failAttempts(user.phone, failureCount);

    expect(await countOutcomes([submitCode(body)])).toEqual({ [expectedOutcome]: 1 });
  },
);

/** Uses up both send quotas and every attempt, and sums the probability of each compared guess. */
async function measureHourlyProbability({ phone, email }) {
  await server.clock.advanceTime({ hours: 1 });
  let probability = 0;

  for (const body of [{ phone }, { phone, email }, { phone, accountEmail: email }]) {
    await repeatRequest(6, async () => {
      const challenge = await sendCodeRequest(body);
      const outcomes = await submitGuesses(challenge, 6);
      probability += outcomes.invalid_code / 10 ** challenge.codeLength;
    });
  }
  return probability;
}

test('31 days of guessing at the permitted rate succeed with a probability under 0.01 %', async () => {
  const user = await createSignedInUser(server);

  const firstHourProbability = await measureHourlyProbability(user);
  const laterHourProbability = await measureHourlyProbability(user);

  expect(laterHourProbability).toBeGreaterThan(0);
  expect(firstHourProbability + 31 * 24 * laterHourProbability).toBeLessThan(0.0001);
});

test.each([
  { days: 89, codeLength: 10 },
  { days: 90, codeLength: 6 },
])(
  'codeLength is $codeLength after $days days without an attempt',
  async ({ days, codeLength }) => {
    const { phone } = createContact();
    await failAttempts(phone, 20);

    await server.clock.advanceTime({ days });
    await server.runJob(credentialCleanupJob);

    expect(await sendCodeRequest({ phone })).toMatchObject({ codeLength });
  },
);
