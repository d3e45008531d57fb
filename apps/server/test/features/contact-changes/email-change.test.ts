import { routes } from '@portal/contract/route-table';
import { requestEmailCodes } from '@portal/test-support/contact-changes';
import {
  createChild,
  createPendingRelative,
  createRelative,
  findProfile,
} from '@portal/test-support/family';
import { publishPatient } from '@portal/test-support/patients';
import {
  createEmailAddress,
  createIncorrectCode,
  createSession,
  createSignedInUser,
  receiveCode,
  requestSignInCode,
} from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, newEmail;
beforeEach(async () => {
  user = await createSignedInUser(server);
  newEmail = createEmailAddress();
});

function requestChange({ api }, email = newEmail) {
  return api.callRoute(routes.requestEmailChange, { body: { email } });
}

function confirmChange({ api }, body) {
  return api.callRoute(routes.confirmEmailChange, { body });
}

async function changeEmail() {
  return confirmChange(user, await requestEmailCodes(server, user, newEmail));
}

function submitIncorrectCodes(account, attemptCount: number) {
  const body = { email: newEmail, currentAddressCode: '000000', newAddressCode: '000000' };
  return countOutcomes(Array.from({ length: attemptCount }, () => confirmChange(account, body)));
}

test('the next sign-in code goes to the new address', async () => {
  await changeEmail();

  expect(await createSession(server, { ...user, email: newEmail })).toMatchObject({
    userId: user.userId,
  });
});

test.each(['currentAddressCode', 'newAddressCode'])(
  'an incorrect %s is refused by name',
  async (field) => {
    const body = await requestEmailCodes(server, user);

    await expect(
      confirmChange(user, { ...body, [field]: createIncorrectCode(body[field]) }),
    ).rejects.toMatchObject({
      code: 'invalid_code',
      errors: [{ field }],
    });
  },
);

test('a correct code stays valid while the other one is mistyped', async () => {
  const body = await requestEmailCodes(server, user);
  await confirmChange(user, {
    ...body,
    newAddressCode: createIncorrectCode(body.newAddressCode),
  }).catch(() => {});

  expect(await confirmChange(user, body)).toMatchObject({ email: body.email });
});

test("the current address's code confirms only the address that its email names", async () => {
  const { currentAddressCode } = await requestEmailCodes(server, user);
  const otherChange = await requestEmailCodes(server, user);

  await expect(confirmChange(user, { ...otherChange, currentAddressCode })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

test('a resend repeats both codes', async () => {
  const expectedBody = await requestEmailCodes(server, user, newEmail);

  expect(await requestEmailCodes(server, user, newEmail)).toEqual(expectedBody);
});

test('the codes expire after 10 minutes', async () => {
  const body = await requestEmailCodes(server, user);

  await server.clock.advanceTime({ minutes: 10 });

  await expect(confirmChange(user, body)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('a repeated confirmation succeeds', async () => {
  const body = await requestEmailCodes(server, user);
  await confirmChange(user, body);

  expect(await confirmChange(user, body)).toMatchObject({ email: body.email });
});

test("another account's address gets the same response", async () => {
  const otherUser = await createSignedInUser(server);

  expect(await requestChange(user, otherUser.email)).toEqual(await requestChange(user));
});

test('the current address is refused, however it is typed', async () => {
  await expect(requestChange(user, ` ${user.email.toUpperCase()}`)).rejects.toMatchObject({
    code: 'contact_unchanged',
  });
});

test('only the current session remains', async () => {
  await createSession(server, user);

  await changeEmail();

  expect((await user.api.callRoute(routes.listSessions, {})).items).toHaveLength(1);
});

test('a sign-in code that went to the old address is void', async () => {
  const body = await requestSignInCode(server, user);

  await changeEmail();

  await expect(server.publicApi.callRoute(routes.createSession, { body })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});

describe('limits', () => {
  test('an account sends 5 requests an hour', async () => {
    const requests = Array.from({ length: 7 }, () => requestChange(user, createEmailAddress()));

    expect(await countOutcomes(requests)).toEqual({ success: 5, too_many_codes: 2 });
  });

  test('an address gets 5 codes an hour from all accounts', async () => {
    for (let index = 0; index < 5; index += 1) await requestChange(user);

    await expect(requestChange(await createSignedInUser(server))).rejects.toMatchObject({
      code: 'too_many_codes',
    });
  });

  test('a session makes 5 attempts an hour', async () => {
    expect(await submitIncorrectCodes(user, 12)).toEqual({ invalid_code: 5, too_many_attempts: 7 });
  });

  test("another session's attempts do not lock the owner out", async () => {
    await submitIncorrectCodes(await createSession(server, user), 6);

    expect(await changeEmail()).toMatchObject({ email: newEmail });
  });

  test('20 failed attempts on an address make its code 10 digits long for every account', async () => {
    for (let index = 0; index < 4; index += 1)
      await submitIncorrectCodes(await createSignedInUser(server), 5);

    expect(await requestChange(user)).toEqual({
      currentAddressCodeLength: 6,
      newAddressCodeLength: 10,
    });
  });
});

describe('hospital records', () => {
  test.each([
    ['new', () => newEmail],
    ['old', () => user.email],
  ])('the %s address links neither the holder nor a child', async (_label, getEmail) => {
    const child = await createChild(server, user);
    await changeEmail();

    for (const person of [user, child])
      await publishPatient(server, { ...person, email: getEmail() });

    expect([await findProfile(user), await findProfile(child)]).toMatchObject([
      { isLinked: false },
      { isLinked: false },
    ]);
  });

  test('a sign-in at the new address links as usual', async () => {
    await publishPatient(server, { ...user, email: newEmail });
    await changeEmail();

    await createSession(server, { ...user, email: newEmail });

    expect(await findProfile(user)).toMatchObject({ isLinked: true });
  });

  test("the holder's link stays, because the old address has just been confirmed again", async () => {
    await publishPatient(server, user);

    await changeEmail();

    expect(await findProfile(user)).toMatchObject({ isLinked: true });
  });

  test("an adult relative's link ends when the account takes the address that made it", async () => {
    const relative = await createRelative(server, user);
    const params = { profileId: relative.profileId };
    await publishPatient(server, { ...relative, email: newEmail });
    const { verificationCode } = await receiveCode(server, newEmail, () =>
      user.api.callRoute(routes.requestRecordsCode, { params }),
    );
    await user.api.callRoute(routes.confirmRecordsCode, { params, body: { verificationCode } });

    await changeEmail();

    expect(await findProfile(relative)).toMatchObject({ isLinked: false });
  });

  test("a relative's consent address is refused", async () => {
    await createRelative(server, user, { email: newEmail });

    await expect(requestChange(user)).rejects.toMatchObject({ code: 'relative_email_is_own' });
  });

  test('the address of a relative who was added after the request is refused', async () => {
    const body = await requestEmailCodes(server, user, newEmail);

    await createPendingRelative(server, user, { email: newEmail });

    await expect(confirmChange(user, body)).rejects.toMatchObject({
      code: 'relative_email_is_own',
    });
  });
});
