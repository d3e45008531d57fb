import { routes } from '@portal/contract/route-table';
import { createChild, createRelative, findProfile } from '@portal/test-support/family';
import { publishPatient } from '@portal/test-support/patients';
import {
  createEmailAddress,
  createIdentityNumber,
  createSignedInUser,
  receiveCode,
} from '@portal/test-support/users';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let patient;
beforeEach(async () => {
  user = await createSignedInUser(server);
  patient = await publishPatient(server, { ...user, email: createEmailAddress() });
});

function requestCode({ api, profileId }) {
  return api.callRoute(routes.requestRecordsCode, { params: { profileId } });
}

function confirmCode({ api, profileId }, verificationCode) {
  return api.callRoute(routes.confirmRecordsCode, {
    params: { profileId },
    body: { verificationCode },
  });
}

function submitIncorrectCodes(profile, attemptCount: number) {
  return countOutcomes(Array.from({ length: attemptCount }, () => confirmCode(profile, '000000')));
}

function createAccounts(identityNumber: string, accountCount: number) {
  return Promise.all(
    Array.from({ length: accountCount }, () => createSignedInUser(server, { identityNumber })),
  );
}

async function receiveRecordsCode(profile, address = patient.email) {
  return (await receiveCode(server, address, () => requestCode(profile))).verificationCode;
}

test("a code sent to the hospital's address opens the records", async () => {
  const { summary } = await publishVisit(server, patient);

  await confirmCode(user, await receiveRecordsCode(user));

  expect(await listVisits(user)).toMatchObject([{ summary }]);
});

test.each([
  { address: 'the same address', getEmail: () => patient.email, expected: true },
  { address: "the account's address", getEmail: () => user.email, expected: true },
  { address: 'another address', getEmail: createEmailAddress, expected: false },
])('a later import with $address gives isLinked=$expected', async ({ getEmail, expected }) => {
  await confirmCode(user, await receiveRecordsCode(user));

  await publishPatient(server, { ...patient, email: getEmail() });

  expect(await findProfile(user)).toMatchObject({ isLinked: expected });
});

test('two parents follow one child', async () => {
  const firstProfile = await createChild(server, user);
  await publishVisit(server, await publishPatient(server, { ...firstProfile, email: user.email }));
  const secondProfile = await createChild(server, await createSignedInUser(server), {
    identityNumber: firstProfile.identityNumber,
  });

  await confirmCode(secondProfile, await receiveRecordsCode(secondProfile, user.email));

  expect(await listVisits(firstProfile)).toHaveLength(1);
  expect(await listVisits(secondProfile)).toHaveLength(1);
});

describe.each([
  { match: 'a patient matches', getIdentityNumber: () => patient.identityNumber },
  { match: 'no patient matches', getIdentityNumber: createIdentityNumber },
])('when $match', ({ getIdentityNumber }) => {
  test('a profile can request 5 codes an hour', async () => {
    const profile = await createSignedInUser(server, { identityNumber: getIdentityNumber() });

    const outcomes = await countOutcomes(Array.from({ length: 6 }, () => requestCode(profile)));

    expect(outcomes).toEqual({ success: 5, too_many_codes: 1 });
  });

  test('an account has 3 attempts an hour', async () => {
    const profile = await createSignedInUser(server, { identityNumber: getIdentityNumber() });

    expect(await submitIncorrectCodes(profile, 20)).toEqual({
      invalid_code: 3,
      too_many_attempts: 17,
    });
  });

  test('the failures of all accounts together make codeLength 10', async () => {
    const accounts = await createAccounts(getIdentityNumber(), 7);

    await Promise.all(accounts.map((account) => submitIncorrectCodes(account, 3)));

    expect(await requestCode(accounts[0])).toEqual({ codeLength: 10 });
  });
});

test.each([
  {
    action: 'entered 3 incorrect codes',
    runAction: (stranger) => submitIncorrectCodes(stranger, 3),
  },
  {
    action: 'requested 5 codes',
    runAction: (stranger) => Promise.all(Array(5).fill(stranger).map(requestCode)),
  },
])('the patient connects after a stranger has $action', async ({ runAction }) => {
  await runAction(await createSignedInUser(server, { identityNumber: user.identityNumber }));

  await confirmCode(user, await receiveRecordsCode(user));

  expect(await findProfile(user)).toMatchObject({ isLinked: true });
});

test('an address receives at most 10 codes an hour from any number of accounts', async () => {
  const accounts = await createAccounts(user.identityNumber, 11);

  await Promise.all(accounts.map(requestCode));

  expect(await server.listMail(patient.email)).toHaveLength(10);
});

test('repeated requests send an address at most 5 codes an hour', async () => {
  const otherUser = await createSignedInUser(server, { identityNumber: user.identityNumber });

  await receiveRecordsCode(user);
  await receiveRecordsCode(otherUser);

  await Promise.all([user, user, otherUser, otherUser].map(requestCode));

  expect(await server.listMail(patient.email)).toHaveLength(5);
});

describe('no code is sent', () => {
  test('to an address that another adult shares', async () => {
    await publishPatient(server, { email: patient.email });

    await requestCode(user);

    expect(await server.listMail(patient.email)).toEqual([]);
  });

  test("to the account's own address for an adult relative", async () => {
    const relative = await createRelative(server, user);
    await publishPatient(server, { ...relative, email: user.email });

    await requestCode(relative);

    expect(await server.listMail(user.email)).toEqual([]);
  });
});

describe('a code is refused', () => {
  test('in another account', async () => {
    const otherUser = await createSignedInUser(server, { identityNumber: user.identityNumber });

    await expect(confirmCode(otherUser, await receiveRecordsCode(user))).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test.each([
    { event: '10 minutes', applyEvent: () => server.clock.advanceTime({ minutes: 10 }) },
    {
      event: 'the hospital corrects the address',
      applyEvent: () => publishPatient(server, { ...patient, email: createEmailAddress() }),
    },
    {
      event: "the profile takes another patient's identity",
      applyEvent: async () => {
        const otherPatient = await publishPatient(server, { email: createEmailAddress() });
        await user.api.callRoute(routes.savePersonalDetails, {
          body: { ...user, ...otherPatient },
        });
      },
    },
  ])('after $event', async ({ applyEvent }) => {
    const verificationCode = await receiveRecordsCode(user);

    await applyEvent();

    await expect(confirmCode(user, verificationCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });
});
