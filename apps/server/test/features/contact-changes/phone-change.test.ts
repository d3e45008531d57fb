import { routes } from '@portal/contract/route-table';
import { requestPhoneCode } from '@portal/test-support/contact-changes';
import { createContact, createSession, createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user, phone;
beforeEach(async () => {
  user = await createSignedInUser(server);
  phone = createContact().phone;
});

function requestChange() {
  return user.api.callRoute(routes.requestPhoneChange, { body: { phone } });
}

function confirmChange(body) {
  return user.api.callRoute(routes.confirmPhoneChange, { body });
}

test('the new number, as people type it, signs in to the same account', async () => {
  await confirmChange(
    await requestPhoneCode(server, user, `0 (${phone.slice(3, 6)}) ${phone.slice(6)}`),
  );

  expect(await createSession(server, { ...user, phone })).toMatchObject({ userId: user.userId });
});

test('a code confirms only the number that its email names', async () => {
  const body = await requestPhoneCode(server, user, createContact().phone);

  await expect(confirmChange({ ...body, phone })).rejects.toMatchObject({ code: 'invalid_code' });
});

test('a repeated confirmation succeeds', async () => {
  const body = await requestPhoneCode(server, user, phone);
  await confirmChange(body);

  expect(await confirmChange(body)).toMatchObject({ phone });
});

test('a number in use gets the same response', async () => {
  const expectedResponse = await requestChange();

  await createSignedInUser(server, { phone });

  expect(await requestChange()).toEqual(expectedResponse);
});

test('a number in use gets a notice instead of a code', async () => {
  await createSignedInUser(server, { phone });

  await requestChange();

  expect((await server.listMail(user.email)).at(-1).subject).toBe(
    'We could not change your phone number',
  );
});

test('a number that was registered after the request fails as an incorrect code does', async () => {
  const body = await requestPhoneCode(server, user, phone);

  await createSignedInUser(server, { phone });

  await expect(confirmChange(body)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('an address gets 5 codes an hour', async () => {
  expect(await countOutcomes(Array.from({ length: 7 }, requestChange))).toEqual({
    success: 5,
    too_many_codes: 2,
  });
});

test('a session makes 5 attempts an hour', async () => {
  const attempts = Array.from({ length: 8 }, () =>
    confirmChange({ phone, verificationCode: '000000' }),
  );

  expect(await countOutcomes(attempts)).toEqual({ invalid_code: 5, too_many_attempts: 3 });
});
